import { croppedPart, reshapedCrop, withCrop, type Box, type Size } from '@junk-journal/canvas';
import type { PicturePayload } from '@junk-journal/records';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Chips, Sheet } from '@/components/ui';
import { space } from '@/theme';
import { CropStage } from './CropStage';

interface CropSheetProps {
  picture: PicturePayload;
  onDone: (cropped: PicturePayload) => void;
  onClose: () => void;
}

const RATIOS = { Free: undefined, Whole: undefined, Square: 1, '4:3': 4 / 3, '3:4': 3 / 4, '16:9': 16 / 9 };
type Shape = keyof typeof RATIOS;
const SHAPES = (Object.keys(RATIOS) as Shape[]).map((shape) => ({ value: shape, label: shape }));

export function CropSheet({ picture, onDone, onClose }: CropSheetProps) {
  const isRound = picture.edge === 'circle';
  const [image, setImage] = useState<Size>();
  const [shape, setShape] = useState<Shape>(isRound ? 'Square' : 'Free');
  const [chosen, setChosen] = useState<Box>();
  const part = chosen ?? (image && croppedPart(picture, image));

  function reshape(next: Shape): void {
    if (!image || !part) return;
    const ratio = next === 'Whole' ? image.width / image.height : RATIOS[next];
    if (ratio) setChosen(reshapedCrop(part, image, ratio));
    setShape(next);
  }

  function adjust(next: Box): void {
    setChosen(next);
    if (shape === 'Whole') setShape('Free');
  }

  function finish(): void {
    if (image && chosen) onDone(withCrop(picture, image, chosen));
    onClose();
  }

  return (
    <Sheet
      tall
      title="Crop"
      onClose={onClose}
      footer={<Button label="Apply crop" disabled={!part} onPress={finish} />}
    >
      <CropStage
        source={picture}
        image={image}
        part={part}
        ratio={RATIOS[shape]}
        isRound={isRound}
        onLoad={setImage}
        onChange={adjust}
      />
      {!isRound && (
        <View style={styles.shapes}>
          <Chips label="Crop shape" options={SHAPES} value={shape} onChange={reshape} />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ shapes: { paddingVertical: space.sm } });
