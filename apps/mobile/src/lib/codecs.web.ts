import { wrap, type Remote } from 'comlink';
import type { Codec } from './codec-worker.web';

// On the main thread, a browser shrinks pictures in one long stall, and encodes them only in its idle moments.

const WORKERS = 2;

const codecs: Remote<Codec>[] = [];

function startCodec(): Promise<Remote<Codec>> {
  const worker = new Worker(new URL('./codec-worker.web', window.location.href));
  const codec = wrap<Codec>(worker);
  return new Promise((resolve, reject) => {
    worker.onerror = () => reject(new Error('The picture worker did not load'));
    void codec.isReady().then(() => resolve(codec));
  });
}

/** They start with Skia, so that whoever has a surface or a picture to paint has them too. */
export async function startCodecs(): Promise<void> {
  await Promise.all(
    Array.from({ length: WORKERS - codecs.length }, async () => codecs.push(await startCodec())),
  );
}

export function nextCodec(): Remote<Codec> {
  const codec = codecs.shift();
  if (!codec) throw new Error('The painting tools have not loaded');
  codecs.push(codec);
  return codec;
}
