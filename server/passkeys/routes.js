import {Router} from 'express';

export function passkeysRoutes() {
  return Router();
}
