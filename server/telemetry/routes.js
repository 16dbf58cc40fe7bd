import {Router} from 'express';

export function telemetryRoutes() {
  return Router();
}
