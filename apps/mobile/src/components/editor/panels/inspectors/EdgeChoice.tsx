import { pictureFrame, withEdge, type PictureFrame, type Size } from '@junk-journal/canvas';
import { PICTURE_EDGES, type ElementOf, type PictureEdge } from '@junk-journal/records';
import { useState } from 'react';
import Svg, { Path } from 'react-native-svg';
import { COLOUR_PALETTES } from '@/components/pickers/colour-palettes';
import { SampleChoice } from '@/components/pickers/SampleChoice';
import { onPaper } from '@/theme';
import { restyle } from './restyle';

interface EdgeChoiceProps {
  photo: ElementOf<'image'>;
}

const LABELS: Record<PictureEdge, string> = {
  plain: 'Plain',
  instant: 'Instant',
  torn: 'Torn',
  stamp: 'Stamp',
  circle: 'Circle',
};

/** A true tear or perforation is too fine to see at this size, so these two are drawn coarser. */
const COARSE: Partial<Record<PictureEdge, Pick<PictureFrame, 'outline' | 'opening'>>> = {
  torn: {
    outline:
      'M-44-42l16-7 11 7 17-8 13 8 14-6 17 5-5 17 8 14-7 16 6 15-5 12 3 15-18-4-12 8-16-8-15 7-14-7-17 4 5-17-8-15 7-15-7-15 6-12z',
    opening: 'M-32-31l15-1 16-6 14 7 18-3-3 16 5 14-5 17 3 20-18-2-15 1-14 2-16-2 1-20-3-15 4-16z',
  },
  stamp: {
    outline: `M-48-48${['h8a8 8 0 0 0 16 0h8', 'v8a8 8 0 0 0 0 16v8', 'h-8a8 8 0 0 0-16 0h-8', 'v-8a8 8 0 0 0 0-16v-8'].map((bite) => bite.repeat(3)).join('')}z`,
    opening: 'M-29-29h58v58h-58z',
  },
};

const OPTIONS = PICTURE_EDGES.map((edge) => {
  const { outline, opening } = COARSE[edge] ?? pictureFrame({ width: 90, height: 100, edge, seed: 3 });
  const sample = (
    <Svg width={28} height={28} viewBox="-52 -52 104 104">
      <Path
        d={outline}
        fill={onPaper.white}
        stroke={onPaper.secondaryText}
        strokeWidth={1}
        vectorEffect="non-scaling-stroke"
      />
      <Path d={opening} fill={COLOUR_PALETTES.Vintage.Denim} />
    </Svg>
  );
  return { value: edge, label: LABELS[edge], sample };
});

const newSeed = () => Math.floor(Math.random() * 1e6);

export function EdgeChoice({ photo }: EdgeChoiceProps) {
  // A circle squares a photo. Trying one on and moving to the next edge gives the photo its shape back.
  const [windows] = useState(() => new Map<string, Size>());
  const { onChange } = restyle('image', (edge: PictureEdge, picture, id) => {
    const window = (picture.edge === 'circle' && windows.get(id)) || pictureFrame(picture).window;
    windows.set(id, window);
    return withEdge({ ...picture, seed: picture.seed ?? newSeed() }, edge, window);
  });
  return (
    <SampleChoice label="Edge" options={OPTIONS} value={photo.payload.edge ?? 'plain'} onChange={onChange} />
  );
}
