/** Words that people search for, each with the words in a name that earn it: plain colours, seasons and feasts. */
const CUES: Record<string, string> = {
  pink: 'blush|rose|cherry blossom|cosmos|peony|hibiscus|lotus|tulip|flamingo',
  red: 'wine|poppy|strawberry|cherries|ladybird',
  orange: 'peach|rust|marigold|pumpkin',
  yellow: 'butter|mustard|buttercup|mimosa|sunflower|lemon',
  green: 'mint|sage|olive|forest|fern|eucalyptus|clover|herb|cactus',
  blue: 'navy|teal|bluebell|cornflower|forget-me-not',
  purple: 'lilac|plum|lavender|heather|allium',
  brown: 'kraft|sepia|manila',
  black: 'charcoal',
  spring: 'easter|blossom|tulip|hyacinth|bluebell|chick|seedling|lily of the valley|nest',
  summer: 'beach|sunflower|ice cream|watermelon|strawberry|palm tree|sunglasses|seagull',
  'autumn fall':
    'autumn|harvest|acorn|oak leaf|maple|chestnut|mushrooms?|pumpkin|copper beech|bracken|fallen leaf',
  winter: 'snow|snowflake|snowman|fir|scarf|gloves|knitted',
  'christmas xmas':
    'christmas|merry|winter|snowflake|snowman|fir|pine tree|evergreen|robin|deer|tartan|wrapped gift',
  easter: 'rabbit|chick|nest|egg doodle|tulip|spring posy',
  halloween: 'pumpkin|bat|spider|ghost|skull|owl|raven',
  valentine: 'hearts?|love|cupid',
  wedding: 'bouquet|dove|champagne|clinking|doily|with love',
  polaroid: 'instant',
};

const PATTERNS = Object.entries(CUES).map(([tags, cues]) => ({
  tags: tags.split(' '),
  pattern: new RegExp(`\\b(${cues})\\b`, 'i'),
}));

export const impliedTags = (name: string): string[] =>
  PATTERNS.flatMap(({ tags, pattern }) => (pattern.test(name) ? tags : []));
