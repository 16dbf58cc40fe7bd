import {Router} from 'express';

export function authRoutes() {
  return Router();
}
