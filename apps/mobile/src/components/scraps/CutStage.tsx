import { scaleSize, type Patch, type Point, type Size } from '@junk-journal/canvas';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { onPaper, radius, space } from '@/theme';
import { PatchView } from './PatchView';
import { Tracer } from './Tracer';

interface CutStageProps {
  picture: Patch | undefined;
  result: Patch | null | undefined;
  /** Given, a finger draws an outline, in shares of the picture's size. */
  onTraced?: (outline: Point[]) => void;
}

/** Room for a sticker border, and for a finger to go round the picture's very edge. */
const MARGIN = space.xl;

/** What is kept, over a ghost of what is cut away, on a ground against which both white and black show. */
export function CutStage({ picture, result, onTraced }: CutStageProps) {
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });
  const scale = picture
    ? Math.min((room.width - 2 * MARGIN) / picture.width, (room.height - 2 * MARGIN) / picture.height)
    : 0;
  const size = scaleSize(picture ?? room, scale);
  const frame = { ...size, x: (room.width - size.width) / 2, y: (room.height - size.height) / 2 };
  return (
    <View testID="cut-stage" style={styles.stage} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {picture && scale > 0 && (
        <>
          <View testID="cut-picture" role="img" aria-label="Preview of the cut-out" style={size}>
            <PatchView patch={picture} scale={scale} opacity={onTraced ? 0.3 : 0.1} />
            {result && <PatchView testID="cut-result" patch={result} scale={scale} />}
          </View>
          {onTraced && <Tracer frame={frame} onTraced={onTraced} />}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    marginHorizontal: space.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: onPaper.outline,
    overflow: 'hidden',
  },
});
