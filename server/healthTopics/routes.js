import {Router} from 'express';
import {z} from 'zod';
import {parse} from '../http/parse.js';
import {topicFor} from './topics.js';

const NOT_A_CODE = 'Give one ICD-10-CM code, such as I50.9';

const querySchema = z.strictObject({
  icd: z
    .string(NOT_A_CODE)
    .transform((code) => code.replace(/[\s.]/g, '').toUpperCase())
    .refine((code) => /^[A-Z][A-Z\d]{2,6}$/.test(code) && /\d/.test(code), NOT_A_CODE),
});

export function healthTopicsRoutes() {
  const router = Router();

  // Open to all, since she can buy the Library without an account.
  router.get('/health-topics', (request, response) => {
    response.json({topic: topicFor(parse(querySchema, request.query).icd)});
  });

  return router;
}
