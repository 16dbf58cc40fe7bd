import {Router} from 'express';

export function friendsRoutes() {
  return Router();
}
