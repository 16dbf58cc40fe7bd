import express from 'express';
import {accountRoutes} from './account/routes.js';
import {authRoutes} from './auth/routes.js';
import {billingRoutes} from './billing/routes.js';
import {friendsRoutes} from './friends/routes.js';
import {healthRoutes} from './health/routes.js';
import {healthTopicsRoutes} from './healthTopics/routes.js';
import {answerErrors, refuseUnknownRoute} from './http/answerErrors.js';
import {logRequests} from './http/logRequests.js';
import {listingsRoutes} from './listings/routes.js';
import {passkeysRoutes} from './passkeys/routes.js';
import {reportsRoutes} from './reports/routes.js';
import {rhythmRoutes} from './rhythm/routes.js';
import {studyRoutes} from './study/routes.js';
import {syncRoutes} from './sync/routes.js';
import {telemetryRoutes} from './telemetry/routes.js';

// Express tries these in turn, so the busiest comes first.
const RESOURCES = [
  syncRoutes,
  healthRoutes,
  telemetryRoutes,
  authRoutes,
  passkeysRoutes,
  accountRoutes,
  billingRoutes,
  friendsRoutes,
  listingsRoutes,
  reportsRoutes,
  studyRoutes,
  healthTopicsRoutes,
  rhythmRoutes,
];

const REPLY_HEADERS = new Map([
  // The app takes a reply without this for a Wi-Fi login page.
  ['X-Penlight-Api', '1'],
  // Android's HTTP client would otherwise keep replies on disk.
  ['Cache-Control', 'no-store'],
  ['X-Content-Type-Options', 'nosniff'],
]);

function setReplyHeaders(_request, response, next) {
  response.setHeaders(REPLY_HEADERS);
  next();
}

export function createApp(services) {
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  app.set('trust proxy', services.settings.TRUSTED_PROXIES);
  app.use(setReplyHeaders, logRequests(services));
  app.use(RESOURCES.map((routes) => routes(services)));
  app.use(refuseUnknownRoute, answerErrors(services));
  return app;
}
