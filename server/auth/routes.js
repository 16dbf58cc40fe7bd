import {Router} from 'express';
import {z} from 'zod';
import {jsonBody} from '../http/body.js';
import {createCodeRedeemer, createCodeSender, TO_SIGN_IN} from './codes.js';
import {deleteSession, upsertUser} from './queries.js';
import {requireUser} from './requireUser.js';
import {codeSchema, emailSchema} from './schemas.js';
import {startSession} from './sessions.js';

const requestSchema = z.strictObject({email: emailSchema});
const verifySchema = z.strictObject({email: emailSchema, code: codeSchema});

export function authRoutes(services) {
  const {pool, clock, liveUpdates} = services;
  const sendCode = createCodeSender(services);
  const redeemCode = createCodeRedeemer(services);
  const router = Router();

  router.post('/auth/code/request', jsonBody(requestSchema), async ({body, ip}, response) => {
    await sendCode({...body, ip, purpose: TO_SIGN_IN});
    response.status(204).end();
  });

  router.post('/auth/code/verify', jsonBody(verifySchema), async ({body, ip}, response) => {
    const token = await redeemCode({...body, ip, purpose: TO_SIGN_IN}, async (client) => {
      const userId = await upsertUser(client, body.email, clock.now());
      return startSession(client, userId, clock.now());
    });
    response.json({token});
  });

  router.post('/auth/sign-out', requireUser(services), async ({sessionId}, response) => {
    await deleteSession(pool, sessionId);
    await liveUpdates.closeSession(sessionId);
    response.status(204).end();
  });

  return router;
}
