import { family, type Design } from '../piece';
import { cycle } from '../kit/random';
import { WORD_COLOURS, WORD_STYLES, type WordStyleName } from '../kit/word-styles';

const PHRASES: Record<WordStyleName, string> = {
  script: 'Today, Memories, Grateful, Dream, Love, Hello, Celebrate, Home, Thank you, Just married',
  typed:
    'Little things, Once upon a time, Note to self, Found and kept, A slow morning, Dear diary, One fine day, Begin again, Rain all day, I was here',
  banner:
    'Adventure, Good day, Chapter one, Happy birthday, Best friends, Family, Wish list, Field notes, Bon voyage, Favourites',
  embossed: 'To do, Remember, Goals, Playlist, Road trip, Ideas, Do not forget, Weekend, Top secret, The end',
  painted: 'Be kind, Breathe, Small wins, Self care, Now reading, So happy, Keep going, Mood, Habits, Yum',
  torn: 'Wonder, Collect, Spring, Summer, Autumn, Winter, Explore, Stories, Magic, Together',
};

const styles = Object.keys(PHRASES) as WordStyleName[];

export const words = family(
  { category: 'words', tags: 'word phrase quote title text' },
  styles.flatMap((style, shift) =>
    PHRASES[style].split(', ').map((title, at): Design => ({
      title,
      tags: style,
      ...WORD_STYLES[style](title, cycle(WORD_COLOURS, at + shift)),
    })),
  ),
);
