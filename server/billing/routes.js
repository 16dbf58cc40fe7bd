import {Router} from 'express';

export function billingRoutes() {
  return Router();
}
