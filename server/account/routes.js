import {Router} from 'express';

export function accountRoutes() {
  return Router();
}
