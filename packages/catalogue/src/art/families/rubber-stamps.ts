import { family, type Design } from '../piece';
import { worn } from '../kit/finishes';
import { engraving } from '../kit/icons';
import { COLOURS, type Colour } from '../kit/palette';

// Icons from game-icons.net, each shelf with the inks that suit it.
const SHELVES: [tags: string, inks: Colour[], icons: string][] = [
  [
    'plant botanical nature',
    ['forest', 'olive', 'sepia'],
    `acorn agave bamboo baobab beech birch-trees blackcurrant bonsai-tree cactus-pot chanterelles
     chestnut-leaf cotton-flower curled-leaf daisy dandelion-flower elderberry falling-leaf fern flax
     flower-pot flowers fruit-tree ginkgo-leaf herbs-bundle hops jasmine laurels leaf-skeleton lily-pads
     linden-leaf lotus-flower maple-leaf monstera-leaf mushroom-gills mushrooms oak oak-leaf olive palm-tree
     pine-tree poppy reed rose seedling sunflower vanilla-flower vine-leaf watering-can wheat willow-tree`,
  ],
  [
    'animal wildlife nature',
    ['ink', 'sepia', 'rust'],
    `ant badger barn-owl beaver bee beehive bird-cage bird-house bison butterfly camel capybara cat caterpillar
     chicken cricket deer dodo donkey dove dragonfly duck elephant feather flamingo fox frog gecko goose hedgehog
     heron honeycomb hummingbird kangaroo kiwi-bird koala ladybug lion nest-eggs ostrich owl panda paw-print
     peace-dove penguin polar-bear rabbit raven rooster scarab-beetle sheep sitting-dog sloth snail
     spider-web squirrel swan tortoise toucan`,
  ],
  [
    'sea seaside ocean',
    ['navy', 'teal'],
    `ammonite anchor big-wave caravel clownfish coral crab dolphin jellyfish life-buoy lighthouse manta-ray mermaid
     nautilus-shell octopus oyster-pearl paper-boat sailboat sand-castle scallop sea-star sea-turtle seagull
     seahorse ship-wheel sperm-whale spiral-shell whale-tail`,
  ],
  [
    'travel journey',
    ['navy', 'sepia', 'wine'],
    `air-balloon arc-triomphe arch-bridge backpack binoculars biplane camping-tent caravan castle clock-tower
     coliseum compass direction-signs dutch-bike globe greek-temple mountains pagoda paper-plane passport
     pisa-tower scooter sextant spyglass steam-locomotive suitcase surfer-van tower-bridge treasure-map
     velocipede windmill wood-cabin zeppelin`,
  ],
  [
    'antique home curio',
    ['ink', 'wine', 'sepia'],
    `alarm-clock armchair book-pile bookshelf bow-tie candle-holder candlestick-phone cuckoo-clock delicate-perfume
     fountain-pen handheld-fan hourglass house-keys light-bulb love-letter magnifying-glass mailbox mason-jar
     matryoshka-dolls old-lantern open-book park-bench photo-camera pocket-watch porcelain-vase quill-ink
     rocking-chair rotary-phone scroll-unfurled spectacles street-light three-keys top-hat umbrella`,
  ],
  [
    'food kitchen',
    ['rust', 'sepia', 'red'],
    `artichoke bread cake-slice carrot cheese-wedge cherry coffee-beans coffee-cup coffee-pot croissant cupcake
     cut-lemon gingerbread-man grapes honey-jar moka-pot peach pear pie-slice pineapple pretzel pumpkin raspberry
     strawberry teapot whisk wine-glass`,
  ],
  [
    'hobby music craft',
    ['plum', 'ink', 'teal'],
    `accordion audio-cassette ballerina-shoes balloons banjo carousel easel film-projector french-horn g-clef
     grand-piano guitar harp ice-skate kite musical-notes palette paper-crane paper-windmill roller-skate
     saxophone scissors sewing-machine sewing-needle shirt-button trumpet violin wool yarn`,
  ],
  [
    'celestial magic sky',
    ['navy', 'plum', 'gold'],
    `astrolabe crystal-ball crystal-cluster eclipse fairy falling-star heraldic-sun moon night-sky orrery pegasus
     polar-star ringed-planet sparkles sundial sunrise telescope unicorn ursa-major`,
  ],
  [
    'zodiac astrology star sign',
    ['navy'],
    'aries taurus gemini cancer leo virgo libra scorpio sagittarius capricorn aquarius pisces',
  ],
];

export const rubberStamps = family(
  { category: 'stamps', noun: 'ink stamp', tags: 'engraving print', flat: true },
  SHELVES.flatMap(([tags, inks, icons]) =>
    icons.split(/\s+/).map((icon): Design => ({
      title: icon.replaceAll('-', ' '),
      tags,
      premium: tags.startsWith('zodiac') ? false : undefined,
      size: [460, 460],
      draw: (w, h, random) =>
        worn(0.42, random, engraving(icon, w / 2, h / 2, w, COLOURS[random.pick(inks)])),
    })),
  ),
);
