// Written for these pictures. Nobody and nowhere in them is real.
export const PROSE = {
  letter:
    'My dear friend, the sweet peas have climbed right over the wall, and I have pressed the best of them for you. ' +
    'We walked to the mill on Sunday and were caught in the rain, so we sat an hour under the great beech and ate ' +
    'all the plums. I often think of that summer by the sea, and of how the lamps came on one by one along the ' +
    'harbour. Do write and tell me everything, even the small things, for those are what I miss the most. The ' +
    'kettle is on, the cat has taken your chair, and the spare room is aired. Come before the apples are over.',
  diary:
    'Woke early to a white frost and a robin on the gate. Lit the stove, made toast, and mended the blue coat at ' +
    'last. In the afternoon I took the long way to the post office and found the first snowdrops by the bridge. ' +
    'Nothing happened today, and I should like to remember all of it. Tomorrow there are seeds to sort and a ' +
    'parcel to tie, and if the weather holds we shall carry our tea up the hill and watch the boats come home.',
  novel:
    'The house stood at the very end of the lane, where the hedges gave up and the marsh began. Nobody had wound ' +
    'its clocks for eleven years, and yet on the evening of her arrival she distinctly heard one strike. She set ' +
    'down her case among the nettles and listened. A heron rose from the reeds; the light lay long and yellow on ' +
    'the water; and somewhere above her, behind a shutter that had once been green, a page was turned. It was ' +
    'not in her nature to be frightened before supper. She found the key beneath the third flowerpot, exactly ' +
    'where the letter had promised, and went in to see who had been reading her books.',
  flora:
    'The plant is found in hedge banks and at the margins of old woods, flowering from May until the first frosts. ' +
    'The stem is slender and somewhat downy; the leaves are alternate, finely toothed, and paler beneath. ' +
    'Specimens should be gathered on a dry morning, laid between sheets of blotting paper, and kept under a ' +
    'moderate weight for three weeks, when they will hold their colour for many years.',
  news:
    'A large company gathered on the green on Saturday, the weather being all that could be wished. The band ' +
    'played until dusk, and the prize for the finest marrow was again withheld. Readers are reminded that the ' +
    'ferry will not run on Tuesday. A grey parrot, able to recite the tides, has been found near the library and ' +
    'may be had on application. The new reading room is now open, and is warmed throughout.',
};

export const DEFINITIONS: [word: string, kind: string, meaning: string][] = [
  ['keepsake', 'noun', 'A small thing of no price, saved because of who gave it or where it was found.'],
  ['wander', 'verb', 'To walk with no errand, and to take whichever turning looks the greener.'],
  ['ephemera', 'noun', 'Tickets, labels and other papers that were meant to last a day, and lasted longer.'],
  ['cosy', 'adjective', 'Warm, sheltered and in no hurry to be anywhere else.'],
  ['petrichor', 'noun', 'The scent that rises from dry ground when the rain at last arrives.'],
  ['serendipity', 'noun', 'The luck of finding something good while looking for something else.'],
  ['nostalgia', 'noun', 'A fond ache for a time or a place that one cannot visit again.'],
  ['bloom', 'verb', 'To open into flower; to come, in one’s own season, into one’s best.'],
];

export const ACCOUNTS = [
  'Candles',
  'Blue thread',
  'Tea, 1 lb',
  'Seed potatoes',
  'Ink and nibs',
  'Lamp oil',
  'Ribbon, 2 yds',
  'Honey',
  'Postage',
  'Boot laces',
  'Flour',
  'Soap',
];

export const PLACES = [
  'Larkmere',
  'Thistlewick',
  'Fernhollow',
  'Pebblecombe',
  'Wrenhaven',
  'Mossgate',
  'Amberlea',
  'Gullstone',
  'Brambleby',
  'Quillford',
];

export const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

export const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
