import { family, type Design } from '../piece';
import { paper, shadowed, warped } from '../kit/finishes';
import { planted, PLANTS, type PlantName } from '../kit/plants';
import { COLOURS } from '../kit/palette';
import { bow } from '../kit/ornaments';
import { bloom, turned, type Bloom } from '../kit/stems';
import { around, placed, times } from '../kit/svg';
import { cycle } from '../kit/random';

const SPREADING: PlantName[] = ['forget-me-not', 'baby’s breath', 'buttercup', 'clover'];

const specimen = (name: PlantName): Design => ({
  title: `Pressed ${name}`,
  size: [SPREADING.includes(name) ? 540 : 400, 740],
  draw: (w, h, random) =>
    paper(0.1, random, warped(0.03, 7, random, planted(name, w / 2, h - 8, 690, random))),
});

// prettier-ignore
const HEADS: [name: string, Bloom, rings: number][] = [
  ['Daisy', { petals: 26, length: 190, width: 22, colour: COLOURS.white, eye: COLOURS.mustard, eyeSize: 48 }, 1],
  ['Anemone', { petals: 7, length: 190, width: 104, colour: '#7f629c', eye: '#2c2430', eyeSize: 44 }, 2],
  ['Dahlia', { petals: 16, length: 190, width: 42, colour: '#d9866a', eye: COLOURS.mustard, eyeSize: 14 }, 4],
  ['Hydrangea', { petals: 4, length: 190, width: 135, colour: '#a5b9dc', eye: COLOURS.ivory, eyeSize: 14 }, 1],
  ['Marigold', { petals: 22, length: 190, width: 30, colour: '#e5a635', eye: COLOURS.sepia, eyeSize: 28 }, 3],
  ['Peony', { petals: 9, length: 190, width: 92, colour: '#e8b3b8', eye: COLOURS.butter, eyeSize: 22 }, 4],
];

const POSIES: [name: string, PlantName[]][] = [
  ['Meadow', ['wheat', 'cow parsley', 'cornflower', 'poppy', 'daisy']],
  ['Cottage', ['lavender', 'eucalyptus', 'cosmos', 'baby’s breath']],
  ['Harvest', ['bracken', 'hare’s tail grass', 'honesty', 'coneflower']],
  ['Spring', ['fern', 'mimosa', 'forget-me-not', 'buttercup']],
];

const WREATHS: [name: string, PlantName[]][] = [
  ['Olive', ['olive branch']],
  ['Summer', ['fern', 'wild rose', 'forget-me-not']],
  ['Winter', ['fir sprig', 'winter berry']],
  ['Autumn', ['oak twig', 'ginkgo', 'copper beech']],
];

export const pressedFlowers = family(
  { category: 'pressed', tags: 'dried flower leaf botanical plant nature' },
  [
    ...(Object.keys(PLANTS) as PlantName[]).map(specimen),
    ...HEADS.map(([name, head, rings]): Design => ({
      title: `${name} head`,
      tags: 'bloom petal',
      size: [420, 420],
      draw: (w, h, random) => {
        const petals = times(rings, (ring) =>
          shadowed(turned(ring * 27, bloom(head, random), 1 - ring * 0.2)),
        );
        return paper(0.12, random, warped(0.03, 12, random, placed(w / 2, h / 2, petals)));
      },
    })),
    ...POSIES.map(([name, plants]): Design => ({
      title: `${name} posy`,
      tags: `bouquet bunch ${plants.join(' ')}`,
      size: [620, 760],
      draw: (w, h, random) => {
        const sprigs = plants.map((plant, at) =>
          turned((at % 2 ? 1 : -1) * (19 - at * 3), planted(plant, 0, 110, 730 - at * 62, random)),
        );
        return paper(
          0.1,
          random,
          placed(w / 2, h - 125, sprigs.join('') + shadowed(turned(0, bow(COLOURS.kraft, 7), 0.45))),
        );
      },
    })),
    ...WREATHS.map(([name, plants]): Design => ({
      title: `${name} wreath`,
      tags: `garland ring frame ${plants.join(' ')}`,
      size: [720, 720],
      draw: (w, h, random) =>
        paper(
          0.1,
          random,
          placed(
            w / 2,
            h / 2,
            around(12, (at) => planted(cycle(plants, at), -100, -240, 270, random, 92)),
          ),
        ),
    })),
  ],
);
