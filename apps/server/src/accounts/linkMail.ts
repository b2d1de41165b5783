import { createTransport } from 'nodemailer';

import { type Log, rootCause } from '../log';
import { refusal } from '../refusal';
import { LINK_WORDS } from './linkWords';
import type { SendLink } from './magicLinks';

export type MailSettings = { smtpUrl: string; from: string; publicUrl: string };

const PATIENCE = 10_000;

export const createLinkMail = ({ smtpUrl, from, publicUrl }: MailSettings, log: Log): SendLink => {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: PATIENCE,
    greetingTimeout: PATIENCE,
    socketTimeout: PATIENCE,
  });
  return async ({ email, language, path }) => {
    const { title, openLink, terms, notYou } = LINK_WORDS[language];
    const text = `${openLink}\n\n${new URL(path, publicUrl).href}\n\n${terms} ${notYou}\n`;
    try {
      await transport.sendMail({ from, to: { name: '', address: email }, subject: title, text });
    } catch (error) {
      log(`A sign-in link could not be sent: ${rootCause(error).message}`);
      throw refusal('mailFailed', 'The mail could not be sent. Try again later, or use a password.');
    }
  };
};
