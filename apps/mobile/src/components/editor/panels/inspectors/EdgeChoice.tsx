import { pictureFrame, withEdge, type Size } from '@junk-journal/canvas';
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

/** A tear and a perforation are too fine to see unless one corner is magnified. */
const MAGNIFIED: readonly PictureEdge[] = ['torn', 'stamp'];

const OPTIONS = PICTURE_EDGES.map((edge) => {
  const { outline, opening } = pictureFrame({ width: 90, height: 100, edge, seed: 3 });
  const sample = (
    <Svg width={28} height={28} viewBox={MAGNIFIED.includes(edge) ? '-47 -52 44 44' : '-52 -52 104 104'}>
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
