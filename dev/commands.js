import {LOOPBACK} from './ports.js';

export const PREVIEW_COMMAND = 'webpack serve --config web/webpack.config.js';

/** MailDev takes real SMTP, delivers nothing, and shows what it caught on a page. */
export function inboxCommand({smtp, inbox}) {
  return `maildev --silent --ip ${LOOPBACK} --smtp ${smtp} --web ${inbox}`;
}
