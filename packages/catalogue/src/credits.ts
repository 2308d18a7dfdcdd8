export interface Credit {
  kind: 'art' | 'font';
  title: string;
  author: string;
  licence: keyof typeof LICENCE_URLS;
  url: string;
  /** What it is used for, and how it was changed. */
  use: string;
}

export const LICENCE_URLS = {
  'Apache-2.0': 'https://www.apache.org/licenses/LICENSE-2.0',
  'CC BY 3.0': 'https://creativecommons.org/licenses/by/3.0/',
  'CC BY 4.0': 'https://creativecommons.org/licenses/by/4.0/',
  MIT: 'https://opensource.org/license/mit',
  'OFL-1.1': 'https://openfontlicense.org',
} as const;

export const CREDITS: readonly Credit[] = [
  {
    kind: 'art',
    title: 'Noto Emoji',
    author: 'Google Inc.',
    licence: 'Apache-2.0',
    url: 'https://github.com/googlefonts/noto-emoji',
    use: 'Picture stickers and motifs, faded and given a paper border',
  },
];
