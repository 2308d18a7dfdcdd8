import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { CREDITS, LICENCE_URLS } from './credits';

const fromRoot = (file) => readFileSync(new URL(`../../../${file}`, import.meta.url), 'utf8');

test('CREDITS.md lists what Settings shows', () => {
  expect(fromRoot('CREDITS.md').match(/^- .*/gm)).toEqual(
    CREDITS.map(
      ({ title, url, licence, author, use }) =>
        `- [${title}](${url}), under [${licence}](${LICENCE_URLS[licence]}). ${author}. ${use}.`,
    ),
  );
});

test('every font of the app and the art is credited', () => {
  const squeezed = (name) => name.toLowerCase().replace(/[ -]/g, '');
  const manifests = fromRoot('apps/mobile/package.json') + fromRoot('packages/catalogue/package.json');
  const fonts = manifests.match(/(?<=@expo-google-fonts\/)[\w-]+/g);
  const isCredited = (font) => CREDITS.some(({ title }) => squeezed(font).startsWith(squeezed(title)));
  expect(fonts.filter((font) => !isCredited(font))).toEqual([]);
});
