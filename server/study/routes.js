import {Router} from 'express';

export function studyRoutes() {
  return Router();
}
