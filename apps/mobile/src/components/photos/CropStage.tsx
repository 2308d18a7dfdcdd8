import {
  movedCrop,
  pulledCrop,
  scaleSize,
  type Box,
  type PictureSource,
  type Size,
} from '@junk-journal/canvas';
import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePictureUri } from '@/lib/pictures-uri';
import { onPaper, radius, space, themedStyles, TOUCH_TARGET } from '@/theme';
import { CropGrip } from './CropGrip';

interface CropStageProps {
  source: PictureSource;
  /** Known once the picture has loaded. */
  image: Size | undefined;
  part: Box | undefined;
  ratio: number | undefined;
  isRound: boolean;
  onLoad: (image: Size) => void;
  onChange: (part: Box) => void;
}

const CORNERS = [
  { name: 'top left', x: -1, y: -1 },
  { name: 'top right', x: 1, y: -1 },
  { name: 'bottom left', x: -1, y: 1 },
  { name: 'bottom right', x: 1, y: 1 },
];
const MARGIN = space.xl;

/** The whole picture, with a frame over the part that will show. */
export function CropStage({ source, image, part, ratio, isRound, onLoad, onChange }: CropStageProps) {
  const styles = useStyles();
  const uri = usePictureUri(source);
  const [stage, setStage] = useState<Size>();

  function frame(stage: Size, image: Size, part: Box) {
    const zoom = Math.min(
      (stage.width - 2 * MARGIN) / image.width,
      (stage.height - 2 * MARGIN) / image.height,
    );
    const box = {
      ...scaleSize(part, zoom),
      left: stage.width / 2 + (part.x - image.width / 2) * zoom,
      top: stage.height / 2 + (part.y - image.height / 2) * zoom,
    };
    const veil = { boxShadow: `0 0 0 ${stage.width + stage.height}px ${onPaper.scrim}` };
    return (
      <>
        <CropGrip
          testID="crop-frame"
          part={part}
          zoom={zoom}
          style={[styles.frame, isRound && styles.round, box, veil]}
          onPull={(from, pull) =>
            onChange(movedCrop(from, image, { x: from.x + pull.x, y: from.y + pull.y }))
          }
        />
        {CORNERS.map((corner) => (
          <CropGrip
            key={corner.name}
            testID={`crop ${corner.name}`}
            part={part}
            zoom={zoom}
            style={[
              styles.corner,
              {
                left: box.left + (corner.x > 0 ? box.width : 0),
                top: box.top + (corner.y > 0 ? box.height : 0),
              },
            ]}
            onPull={(from, pull) => onChange(pulledCrop(from, image, corner, pull, ratio))}
          >
            <View style={styles.knob} />
          </CropGrip>
        ))}
      </>
    );
  }

  return (
    <View style={styles.stage} onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}>
      {!image && <ActivityIndicator aria-label="Loading the picture" style={StyleSheet.absoluteFill} />}
      {uri && (
        <Image
          source={{ uri }}
          contentFit="contain"
          accessibilityLabel="The whole picture"
          style={styles.picture}
          onLoad={({ source: { width, height } }) => onLoad({ width, height })}
        />
      )}
      {stage && image && part && frame(stage, image, part)}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: palette.sunken, userSelect: 'none' },
  picture: { flex: 1, margin: MARGIN, pointerEvents: 'none' },
  frame: { position: 'absolute', borderWidth: 2, borderColor: onPaper.white },
  round: { borderRadius: radius.round },
  corner: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    margin: -TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: 20,
    height: 20,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: onPaper.primaryStrong,
    backgroundColor: onPaper.white,
  },
}));
