import {Router} from 'express';

export function healthTopicsRoutes() {
  return Router();
}
