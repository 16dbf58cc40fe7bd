import {Router} from 'express';
import helmet from 'helmet';
import {z} from 'zod';
import {createCodeRedeemer, createCodeSender, TO_DELETE_ACCOUNT} from '../auth/codes.js';
import {codeSchema, emailSchema} from '../auth/schemas.js';
import {formBody} from '../http/body.js';
import {parse} from '../http/parse.js';
import {Refusal} from '../http/Refusal.js';
import {askForCodePage, askForEmailPage, deletedPage, noAccountPage} from './deletionPages.js';
import {deleteAccount, selectUserId} from './queries.js';

// What she typed is checked in the steps below, so that a mistake comes back on the form.
const formSchema = z.strictObject({email: z.string(), code: z.string().optional()});

/** The web page that Google Play requires, for a nurse who no longer has the app. */
export function deletionRoutes(services) {
  const sendCode = createCodeSender(services);
  const redeemCode = createCodeRedeemer(services);
  const router = Router();

  async function submitEmail({body, ip}) {
    const email = parse(emailSchema, body.email);
    await sendCode({email, ip, purpose: TO_DELETE_ACCOUNT});
    return askForCodePage({email});
  }

  async function submitCode({body, ip}) {
    const email = parse(emailSchema, body.email);
    const code = parse(codeSchema, body.code);
    const deletedId = await redeemCode({email, code, ip, purpose: TO_DELETE_ACCOUNT}, async (client) => {
      const userId = await selectUserId(client, email);
      await deleteAccount(client, userId);
      return userId;
    });
    // She has shown that the mailbox is hers, and must not leave thinking that an account under another is gone.
    if (!deletedId) {
      return noAccountPage({email});
    }
    await services.liveUpdates.closeUser(deletedId);
    return deletedPage();
  }

  router.get('/delete-account', helmet(), (_request, response) => response.send(askForEmailPage()));

  router.post('/delete-account', helmet(), formBody(formSchema), async (request, response) => {
    const {email, code} = request.body;
    const [submit, formPage] = code === undefined ? [submitEmail, askForEmailPage] : [submitCode, askForCodePage];
    try {
      response.send(await submit(request));
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      response.status(error.status).send(formPage({email, problem: error.message}));
    }
  });

  return router;
}
