import {Router} from 'express';

export function rhythmRoutes() {
  return Router();
}
