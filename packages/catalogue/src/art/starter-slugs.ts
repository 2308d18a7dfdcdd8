const STARTERS = {
  tape: `gingham-rose daisies-white stars-butter sprigs-forest plain-manila measuring grid-charcoal polka-ivory
    candy-sage rosebuds-rose airmail`,
  scraps: `tea-stained kraft ivory cream-strip kraft-strip lined squared spiral-bound sage-corner blush
    rosebuds-wrapping sea-chart`,
  pressed: `pressed-fern pressed-daisy pressed-lavender pressed-eucalyptus pressed-poppy pressed-forget-me-not
    daisy-head meadow-posy olive-wreath`,
  botanicals: 'rose sunflower herb fallen-leaf tulip mushroom potted-plant',
  frames: 'instant wide-instant deckled postage film-strip oval-mount gilt',
  labels: 'red-bordered schoolbook green-oval bracket long-file wild-honey',
  tickets: 'admit-one adventure first-class-rail cinema',
  postage: 'hummingbird poppy butterfly air-balloon',
  postmarks: 'larkmere thistlewick sent-with-love arrived',
  print: 'old-letter novel-page sheet-music household-ledger definition-of-keepsake',
  tags: 'manila kraft fern',
  lace: 'daisy-doily broderie-lace-trim',
  seals: 'rose fern',
  envelopes: 'airmail-envelope kraft-envelope postcard library-card recipe-card',
  fasteners: 'brass-paper-clip black-binder-clip red-push-pin black-photo-corner clear-tape',
  sewing: 'wooden-button gingham-bow bunting cross-stitch',
  words: 'today memories grateful little-things adventure to-do',
  dates: `monday-painted tuesday-painted wednesday-painted thursday-painted friday-painted saturday-painted
    sunday-painted`,
  planner: 'yellow-sticky-note checklist habit-tracker water feeling rating blank-banner',
  paint: 'rose-watercolour sage-watercolour coffee-ring gold-spatter',
  stamps: 'compass dragonfly',
  doodles: 'heart star arrow-right sunny',
  animals: 'butterfly honeybee cat',
  food: 'hot-beverage strawberry birthday-cake',
  travel: 'airplane',
  sky: 'crescent-moon rainbow',
  hobbies: 'balloon',
  objects: 'old-key camera books',
  moods: 'red-heart',
  milestones: '3 7 14 30 100 365',
  papers: 'tea-stained old-ledger squared',
  patterns: 'gingham wildflower',
  maps: 'island-chart',
  textures: 'kraft-paper',
  backdrops: 'blush-wash misty-mountains',
};

/** What ships inside the app: all free, and enough to make a collage with no connection. */
export const STARTER_SLUGS: ReadonlySet<string> = new Set(
  Object.entries(STARTERS).flatMap(([category, keys]) =>
    keys.split(/\s+/).map((key) => `${category}/${key}`),
  ),
);
