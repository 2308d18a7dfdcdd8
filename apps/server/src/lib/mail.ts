import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Through the operator's SMTP server, or to the console when there is none. */
export async function sendMail({ smtpUrl, mailFrom }: Settings, mail: Mail): Promise<void> {
  if (smtpUrl) await createTransport(smtpUrl).sendMail({ ...mail, from: mailFrom });
  else console.log(`SMTP_URL is not set, so this was not mailed to ${mail.to}:\n${mail.text}`);
}
