import type { CategoryId } from '../../categories';
import { family } from '../piece';
import { bordered, muted, paper } from '../kit/finishes';
import { picture } from '../kit/icons';
import { packageJson } from '../kit/sources';
import { room } from '../kit/svg';

interface Emoji {
  hexcode: string;
  label: string;
  tags?: string[];
  subgroup?: number;
}

// Subgroups that are not named here (people, flags, signs) stay out.
const SHELVES: [subgroups: RegExp, CategoryId, tags: string][] = [
  [/^plant-/, 'botanicals', 'plant nature garden'],
  [/^animal-/, 'animals', 'animal nature'],
  [/^(food-|drink|dishware)/, 'food', 'food kitchen'],
  [/^(place-|transport-(ground|water|air)|hotel)/, 'travel', 'travel holiday'],
  [/^sky-weather/, 'sky', 'weather'],
  [/^(event|award-medal|sport|game|arts-crafts|music|musical-instrument)$/, 'hobbies', 'hobby'],
  [
    /^(clothing|phone|light-video|book-paper|mail|writing|office|lock|tool|science|household|time)$/,
    'objects',
    'object',
  ],
  [
    /^(heart|emotion|cat-face|face-(smiling|affection|tongue|hand|neutral-skeptical|sleepy|hat|glasses|concerned))$/,
    'moods',
    'mood feeling',
  ],
];

const LEFT_OUT =
  /oclock|thirty|pistol|dagger|sword|bomb|kitchen-knife|bow-and-arrow|^axe|toilet|plunger|briefs|razor|mouse-trap|cockroach|love-hotel|japan|microbe|moon-face|elevator|roll-of-paper|^hole|stop-sign|oil-drum|military|^fog$|pig-nose/;

const { subgroups } = packageJson<{ subgroups: Record<string, string> }>('emojibase-data/meta/groups.json');
const iconNames = packageJson<Record<string, string>>('@iconify-json/noto/chars.json');
const emojis = packageJson<Emoji[]>('emojibase-data/en/data.json');

export const pictureStickers = SHELVES.flatMap(([shelved, category, tags]) =>
  family(
    { category, tags },
    emojis.flatMap((emoji) => {
      const icon = iconNames[emoji.hexcode.toLowerCase()];
      if (!icon || LEFT_OUT.test(icon) || !shelved.test(subgroups[emoji.subgroup ?? -1] ?? '')) return [];
      return {
        title: emoji.label,
        key: icon,
        tags: emoji.tags?.filter((word) => /^[\p{L} ]{3,}$/u.test(word)).join(' '),
        size: [500, 500],
        draw: (w, h, random) =>
          paper(0.3, random, room(0, 0, w, h), bordered(muted(0.6, picture(icon, w / 2, h / 2, w - 36)))),
      };
    }),
  ),
);
