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

const font = (
  title: string,
  author: string,
  use: string,
  licence: Credit['licence'] = 'OFL-1.1',
): Credit => ({
  kind: 'font',
  title,
  author,
  licence,
  url: `https://fonts.google.com/?query=${encodeURIComponent(title)}`,
  use,
});

const ON_PAGES = 'Text on pages';
const ON_ART = 'Lettering on the art';
const ON_BOTH = 'Text on pages and lettering on the art';

/** CREDITS.md in the repository lists the same, and a test keeps the two in step. */
export const CREDITS: readonly Credit[] = [
  {
    kind: 'art',
    title: 'Noto Emoji',
    author: '© Google Inc',
    licence: 'Apache-2.0',
    url: 'https://github.com/googlefonts/noto-emoji',
    use: 'Picture stickers and motifs, faded and given a paper border',
  },
  {
    kind: 'art',
    title: 'Game-icons.net',
    author: 'Icons made by Lorc, Delapouite and the other contributors to game-icons.net',
    licence: 'CC BY 3.0',
    url: 'https://game-icons.net',
    use: 'Rubber stamps and the emblems on ephemera, recoloured and worn',
  },
  {
    kind: 'art',
    title: 'Doodle Icons',
    author: 'Drawn by Khushmeen Sidhu and packaged by Srivatsa Rampalli',
    licence: 'MIT',
    url: 'https://khushmeen.com/icons.html',
    use: 'Doodles, set on a watercolour wash',
  },
  {
    kind: 'art',
    title: 'Hero Patterns',
    author: 'Drawn by Steve Schoger; the package is © 2016 Alec Lomas (MIT)',
    licence: 'CC BY 4.0',
    url: 'https://heropatterns.com',
    use: 'Eight patterned papers, recoloured and aged',
  },
  {
    kind: 'art',
    title: 'Emojibase',
    author: '© 2017-2019 Miles Johnson',
    licence: 'MIT',
    url: 'https://github.com/milesj/emojibase',
    use: 'Names and search words of the picture stickers',
  },
  {
    kind: 'art',
    title: 'Ionicons',
    author: '© 2015-present Ionic',
    licence: 'MIT',
    url: 'https://github.com/ionic-team/ionicons',
    use: 'The icons on buttons and tabs',
  },
  font('Abril Fatface', '© 2011 TypeTogether', ON_ART),
  font('Caveat', '© 2014 The Caveat Project Authors', ON_BOTH),
  font('EB Garamond', '© 2017 The EB Garamond Project Authors', ON_BOTH),
  font('Great Vibes', '© 2015 The Great Vibes Pro Project Authors', ON_BOTH),
  font('IM Fell English SC', '© 2010 Igino Marini', ON_BOTH),
  font('La Belle Aurore', '© 2010 Kimberly Geswein', ON_BOTH),
  font('Oswald', '© 2016 The Oswald Project Authors', ON_ART),
  font('Patrick Hand', '© 2010-2012 Patrick Wagesreiter', ON_PAGES),
  font('Permanent Marker', '© 2010 Font Diner, Inc', ON_PAGES, 'Apache-2.0'),
  font('Rye', '© 2011 Sorkin Type Co', ON_BOTH),
  font('Share Tech Mono', '© 2012 Carrois Type Design, Ralph du Carrois', ON_PAGES),
  font('Special Elite', '© 2010 Brian J. Bonislawsky, Astigmatic', ON_BOTH, 'Apache-2.0'),
  font('UnifrakturMaguntia', '© 2010 j. ‘mach’ wust and © 2009 Peter Wiegel', ON_ART),
  font(
    'Noto Sans',
    '© 2022 The Noto Project Authors',
    'Latin, Greek, Cyrillic, Devanagari, Hebrew and Thai text',
  ),
  font('Noto Naskh Arabic', '© 2022 The Noto Project Authors', 'Arabic text'),
  {
    ...font('Noto Sans', '© 2014-2021 Adobe', 'Chinese, Japanese and Korean text'),
    title: 'Noto Sans JP, KR and SC',
  },
  font('Noto Color Emoji', '© 2021 Google Inc', 'Emoji in text, served without its SVG table'),
];
