import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Through the operator's SMTP server, or to the console when there is none. */
export async function sendMail({ smtpUrl, mailFrom, printsMail }: Settings, mail: Mail): Promise<void> {
  if (smtpUrl) await createTransport(smtpUrl).sendMail({ ...mail, from: mailFrom });
  else if (printsMail)
    console.log(`SMTP_URL is not set, so this was not mailed to ${mail.to}:\n${mail.text}`);
  else throw new Error('A mail was not sent, because SMTP_URL is not set');
}
