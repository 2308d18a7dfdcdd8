import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

export const packageFile = (file: string): string => resolve(file);

export const packageJson = <Content>(file: string): Content =>
  JSON.parse(readFileSync(resolve(file), 'utf8')) as Content;

/** Sources are large, so each is read when a picture first needs it. */
export function once<Value>(load: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= load());
}
