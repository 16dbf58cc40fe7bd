import {randomBytes, randomInt, scrypt, timingSafeEqual} from 'node:crypto';
import {promisify} from 'node:util';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../common/time.js';
import {inTransaction} from '../database.js';
import {createLimit} from '../http/rateLimit.js';
import {Refusal} from '../http/Refusal.js';
import {deleteCode, replaceCode, takeTry} from './queries.js';

export const TO_SIGN_IN = 'sign in to Penlight';
export const TO_DELETE_ACCOUNT = 'delete your Penlight account';

const CODE_MINUTES = 10;
const MOST_TRIES = 5;
const SALT_BYTES = 16;

/** There are only a million codes, so a fast hash would hide nothing. A code works only for the purpose its mail named. */
function hashCode(code, purpose, salt) {
  return promisify(scrypt)(`${code} ${purpose}`, salt, 32, {cost: 8192});
}

function codeMail(code, purpose) {
  return {
    subject: `Your code to ${purpose}`,
    text: [
      `Your code is ${code}`,
      `Enter it to ${purpose}. It works once, for ${CODE_MINUTES} minutes.`,
      "If you didn't ask for it, ignore this email. Nobody from Penlight will ever ask you for it.",
    ].join('\n\n'),
  };
}

function codeExpired() {
  return new Refusal(400, 'codeExpired', 'That code has expired or is used up. Ask for a new one.');
}

function wrongCode(triesLeft) {
  const advice = triesLeft > 0 ? 'Use the one in the newest email.' : 'Ask for a new one.';
  return new Refusal(400, 'wrongCode', `That code is wrong. ${advice}`, {triesLeft});
}

/** Gives `sendCode`, which never looks at accounts, so neither its answer nor its timing shows who has one. */
export function createCodeSender(services) {
  const {pool, mailer, clock, logger} = services;
  const countIp = createLimit(services, {name: 'codesByIp', max: 1000, windowMs: HOUR_MS});
  const countBurst = createLimit(services, {name: 'codesByEmail', max: 5, windowMs: 15 * MINUTE_MS});
  const countDay = createLimit(services, {name: 'codesByEmailDaily', max: 20, windowMs: DAY_MS});

  return async function sendCode({email, purpose, ip}) {
    await countIp(ip);
    await countBurst(email);
    await countDay(email);
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const salt = randomBytes(SALT_BYTES);
    const codeHash = await hashCode(code, purpose, salt);
    await replaceCode(pool, {email, salt, codeHash, expiresAt: clock.now() + CODE_MINUTES * MINUTE_MS});
    try {
      await mailer.sendMail({to: email, ...codeMail(code, purpose)});
    } catch (error) {
      logger.error({error}, 'mail failed');
      throw new Refusal(503, 'mailFailed', "The email couldn't be sent. Check the address, or try again later.");
    }
  };
}

/** Gives `redeemCode`, which uses the code up in one transaction with `work(client)`, so a failure doesn't waste it. */
export function createCodeRedeemer(services) {
  const {pool, clock} = services;
  const countIp = createLimit(services, {name: 'codeTriesByIp', max: 3000, windowMs: HOUR_MS});

  return async function redeemCode({email, code, purpose, ip}, work) {
    await countIp(ip);
    const stored = await takeTry(pool, {email, maxTries: MOST_TRIES, now: clock.now()});
    if (!stored) {
      throw codeExpired();
    }
    if (!timingSafeEqual(await hashCode(code, purpose, stored.salt), stored.codeHash)) {
      throw wrongCode(MOST_TRIES - stored.tries);
    }
    return inTransaction(pool, async (client) => {
      if (!(await deleteCode(client, {email, codeHash: stored.codeHash}))) {
        throw codeExpired();
      }
      return work(client);
    });
  };
}
