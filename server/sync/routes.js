import {Router} from 'express';

export function syncRoutes() {
  return Router();
}
