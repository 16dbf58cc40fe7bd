import {Router} from 'express';
import {HOUR_MS} from '../../common/time.js';
import {requireUser} from '../auth/requireUser.js';
import {jsonBody} from '../http/body.js';
import {parse} from '../http/parse.js';
import {limitByIp, limitByUser} from '../http/rateLimit.js';
import {requireSettings} from '../http/requireSettings.js';
import {associationRoutes} from './associationRoutes.js';
import {deletePasskey, selectPasskeys} from './queries.js';
import {registerPasskey, registrationOptions} from './register.js';
import {passkeyIdSchema, registerSchema, signInSchema} from './schemas.js';
import {signInOptions, signInWithPasskey} from './signIn.js';

export function passkeysRoutes(services) {
  const signedIn = requireUser(services);
  const configured = requireSettings(services, ['PASSKEY_ORIGIN']);
  const maySignIn = [configured, limitByIp(services, {name: 'passkeySignIns', max: 6000, windowMs: HOUR_MS})];
  const mayRegister = [signedIn, configured, limitByUser(services, {name: 'newPasskeys', max: 60, windowMs: HOUR_MS})];
  const router = Router();

  router.post('/auth/passkey/options', maySignIn, async (_request, response) => {
    response.json(await signInOptions(services));
  });

  router.post('/auth/passkey/verify', maySignIn, jsonBody(signInSchema), async ({body}, response) => {
    response.json({token: await signInWithPasskey(services, body)});
  });

  router.post('/passkeys/options', mayRegister, async ({userId}, response) => {
    response.json(await registrationOptions(services, userId));
  });

  router.post('/passkeys', mayRegister, jsonBody(registerSchema), async ({userId, body}, response) => {
    response.status(201).json(await registerPasskey(services, userId, body));
  });

  router.get('/passkeys', signedIn, async ({userId}, response) => {
    response.json({passkeys: await selectPasskeys(services.pool, userId)});
  });

  router.delete('/passkeys/:id', signedIn, async ({userId, params}, response) => {
    await deletePasskey(services.pool, {userId, id: parse(passkeyIdSchema, params).id});
    response.status(204).end();
  });

  return router.use(associationRoutes(services));
}
