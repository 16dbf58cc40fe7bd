import nodemailer from 'nodemailer';
import {SECOND_MS} from '../common/time.js';

// Under the app's 10 s, so that she hears "couldn't send" rather than "offline".
const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

export function createMailer({SMTP_URL, MAIL_FROM}) {
  return nodemailer.createTransport(
    {
      url: SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    {from: MAIL_FROM},
  );
}
