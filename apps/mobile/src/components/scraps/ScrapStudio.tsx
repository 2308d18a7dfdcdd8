import { MAX_TOLERANCE, type Cut, type ScrapEdge } from '@junk-journal/canvas';
import type { Scrap } from '@junk-journal/records';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { insertableScrap, type Insertable } from '@/components/assets/insertable';
import { CropSheet } from '@/components/photos/CropSheet';
import {
  Button,
  Confirm,
  IconButton,
  Notice,
  notify,
  notifyError,
  Segments,
  Sheet,
  Slider,
  Text,
  type Option,
} from '@/components/ui';
import { WHOLE } from '@/lib/patches';
import { counted } from '@/lib/counted';
import { messageOf } from '@/lib/message-of';
import { deviceStore } from '@/stores/account';
import { keepScraps, liveScrap, scrapIdOf } from '@/stores/scraps';
import { space, TOUCH_TARGET } from '@/theme';
import { CutStage } from './CutStage';
import { makeScraps } from './make-scraps';
import { useCutting } from './use-cutting';

interface ScrapStudioProps {
  scrap: Scrap;
  placeLabel: string;
  onPlace: (item: Insertable) => Promise<boolean>;
  onClose: () => void;
}

type Finish = 'save' | 'place' | 'split';

const METHODS: Option<Cut['by']>[] = [
  { value: 'nothing', label: 'Whole' },
  { value: 'lifting', label: 'Lift off' },
  { value: 'tracing', label: 'Trace' },
];

const EDGES: Option<ScrapEdge>[] = [
  { value: 'plain', label: 'Plain edge' },
  { value: 'border', label: 'White border' },
  { value: 'torn', label: 'Torn edge' },
];

const HINTS = { nothing: 'The whole picture, as cropped', tracing: 'Draw around it with a finger' };

/** Makes new scraps from a picture, which itself stays as it is. */
export function ScrapStudio({ scrap, placeLabel, onPlace, onClose }: ScrapStudioProps) {
  const imageKey = scrap.pictures[0]?.imageKey ?? '';
  const cutting = useCutting(imageKey);
  const { picture, recipe, method, tolerance, result, stickerCount, revise } = cutting;
  const [isCropping, setIsCropping] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);
  const [finishing, setFinishing] = useState<Finish>();
  const isAltered = recipe.crop !== WHOLE || recipe.cut.by !== 'nothing' || recipe.edge !== 'plain';

  async function finish(how: Finish): Promise<void> {
    let made: Scrap | undefined = scrap;
    if (isAltered || how === 'split') {
      const contents = await makeScraps(imageKey, recipe, { split: how === 'split' });
      keepScraps(contents, {
        name: scrap.name || (how === 'split' ? 'Sticker' : 'Cut-out'),
        tags: scrap.tags,
        folderIds: scrap.folderIds,
      });
      made = liveScrap(deviceStore().snapshot.tables, contents[0] && scrapIdOf(contents[0]));
      if (how !== 'place')
        notify(`${counted(contents.length, how === 'split' ? 'sticker' : 'scrap')} saved to Favourites`);
    }
    onClose();
    if (how === 'place' && made) await onPlace(insertableScrap(made));
  }

  const finisher = (how: Finish) => ({
    busy: finishing === how,
    disabled: finishing !== undefined || !result,
    onPress() {
      setFinishing(how);
      void finish(how)
        .catch(notifyError)
        .finally(() => setFinishing(undefined));
    },
  });

  return (
    <Sheet
      tall
      title="Cut out"
      onClose={recipe.cut.by === 'tracing' ? () => setIsLeaving(true) : onClose}
      actions={
        <IconButton icon="crop" label="Crop" disabled={!picture} onPress={() => setIsCropping(true)} />
      }
      footer={
        <View style={styles.finishes}>
          <Button label="Save" variant="tinted" {...finisher('save')} />
          <Button label={placeLabel} style={styles.grow} {...finisher('place')} />
        </View>
      }
    >
      <CutStage
        picture={picture}
        result={result}
        onTraced={method === 'tracing' ? (outline) => revise({ outline }) : undefined}
      />
      <ScrollView style={styles.controls} contentContainerStyle={styles.content}>
        {cutting.error && <Notice tone="error" message={messageOf(cutting.error)} />}
        {picture && !result && (
          <Notice tone="note" message="Nothing is left. Lower the tolerance, or trace it." />
        )}
        <Segments
          label="Cut"
          options={METHODS}
          value={method}
          onChange={(chosen) => revise({ method: chosen })}
        />
        {method === 'lifting' ? (
          <Slider
            label="Tolerance"
            min={0}
            max={MAX_TOLERANCE}
            value={tolerance}
            reading={`${Math.round((tolerance / MAX_TOLERANCE) * 100)}%`}
            onChange={(chosen) => revise({ tolerance: chosen })}
          />
        ) : (
          <View style={styles.hint}>
            <Text variant="small" colour="secondaryText" centred>
              {HINTS[method]}
            </Text>
          </View>
        )}
        <Segments label="Edge" options={EDGES} value={recipe.edge} onChange={(edge) => revise({ edge })} />
        {stickerCount > 1 && (
          <Button
            compact
            variant="plain"
            icon="apps-outline"
            label="Split into stickers"
            {...finisher('split')}
          />
        )}
      </ScrollView>
      {isCropping && picture && (
        <CropSheet
          picture={{ imageKey, width: picture.width, height: picture.height, crop: recipe.crop }}
          onDone={({ crop = WHOLE }) => revise({ crop, outline: undefined })}
          onClose={() => setIsCropping(false)}
        />
      )}
      <Confirm
        visible={isLeaving}
        destructive
        title="Discard this cut-out?"
        message="The picture itself stays in Favourites."
        confirmLabel="Discard"
        cancelLabel="Keep cutting"
        onConfirm={onClose}
        onCancel={() => setIsLeaving(false)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 0, maxHeight: '60%' },
  content: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.xs },
  hint: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  finishes: { flexDirection: 'row', gap: space.sm },
  grow: { flex: 1 },
});
