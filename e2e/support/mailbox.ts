import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { SMTP_PORT } from './server';

// Test workers are other processes, so they find their mail in files.
const FOLDER = join(tmpdir(), `junk-journal-mail-${SMTP_PORT}`);

export const mailTo = (address) => readFile(join(FOLDER, address), 'utf8').catch(() => '');

/** Playwright's global set-up: a real SMTP server on loopback. */
export default async function openMailbox() {
  await mkdir(FOLDER, { recursive: true });
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    async onData(stream, { envelope }, done) {
      await writeFile(join(FOLDER, envelope.rcptTo[0].address), await text(stream));
      done();
    },
  });
  await new Promise((listening) => smtp.listen(SMTP_PORT, '127.0.0.1', listening));
  return async () => {
    smtp.close();
    await rm(FOLDER, { recursive: true });
  };
}
