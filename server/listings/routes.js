import {Router} from 'express';

export function listingsRoutes() {
  return Router();
}
