import {z} from 'zod';
import {SECOND_MS} from '../../common/time.js';
import {Refusal} from '../http/Refusal.js';
import {assertSettings} from '../http/requireSettings.js';
import {readJson} from './readJson.js';

// The app stops waiting after about 180 s.
const LONGEST_TIMEOUT_SECONDS = 170;

const settingsSchema = z.object({
  AI_URL: z.url({protocol: /^https?$/}),
  AI_TIMEOUT_SECONDS: z.coerce.number().positive().max(LONGEST_TIMEOUT_SECONDS).default(120),
  AI_EXTRA_BODY: z.string().transform(readJson).pipe(z.looseObject({})).optional(),
});

// The makers' docs give the address as a host, as host/v1, or in full.
function completionsUrl(address) {
  const url = new URL(address);
  const base = url.pathname.replace(/(\/chat\/completions)?\/*$/, '');
  url.pathname = `${url.pathname === '/' ? '/v1' : base}/chat/completions`;
  return url.href;
}

/** How to reach the AI server. Refuses with a 503 that names a missing or unusable setting. */
export function readAiSettings(settings) {
  assertSettings(settings, ['AI_URL']);
  const {data, error} = settingsSchema.safeParse(settings);
  if (error) {
    const [{path, message}] = error.issues;
    throw new Refusal(503, 'notConfigured', `The server's ${path[0]} can't be used. ${message}.`);
  }
  return {
    url: completionsUrl(data.AI_URL),
    model: settings.AI_MODEL,
    key: settings.AI_KEY,
    timeoutMs: Math.ceil(data.AI_TIMEOUT_SECONDS * SECOND_MS),
    extraBody: data.AI_EXTRA_BODY,
  };
}
