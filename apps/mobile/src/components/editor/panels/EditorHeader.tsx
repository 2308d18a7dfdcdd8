import { router } from 'expo-router';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SyncSign } from '@/components/sync/SyncSign';
import { IconButton, Text, Touchable, type MenuItem } from '@/components/ui';
import { formatDate } from '@/lib/locale';
import { goBack } from '@/lib/navigation';
import { finishText, redo, undo, useEditor, useEditorPage } from '@/stores/editor';
import { pageLabel, usePageNeighbours } from '@/stores/journal-pages';
import { space, themedStyles, TOUCH_TARGET } from '@/theme';
import { PageMenu } from './PageMenu';

/** In a narrower window, the pages are turned from the menu. */
const ROOM_FOR_ARROWS = 375;
const LARGEST_TEXT = 1.3;

export function EditorHeader() {
  const styles = useStyles();
  const page = useEditorPage();
  const { journal, index, count, previous, next } = usePageNeighbours(page?.id ?? '');
  const canUndo = useEditor((editor) => editor.canUndo);
  const canRedo = useEditor((editor) => editor.canRedo);
  const [isMenuOpen, setMenuOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const hasArrows = count > 1 && width / Math.min(fontScale, LARGEST_TEXT) >= ROOM_FOR_ARROWS;

  const [back, on] = [
    {
      label: 'Previous page',
      icon: 'chevron-back',
      disabled: !previous,
      onPress: () => turnTo(previous?.id),
    },
    { label: 'Next page', icon: 'chevron-forward', disabled: !next, onPress: () => turnTo(next?.id) },
  ] as const satisfies MenuItem[];
  const title = page?.date ? formatDate(page.date, 'day-month') : page && pageLabel(page, index);
  const detail = page?.date
    ? formatDate(page.date, hasArrows ? 'short-weekday' : 'weekday')
    : hasArrows
      ? `of ${count}`
      : journal?.title;
  const words = { centred: true, numberOfLines: 1, maxFontSizeMultiplier: LARGEST_TEXT };

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.header}>
      <View style={styles.bar}>
        <Touchable style={styles.done} onPress={goBack}>
          <Text variant="strong" colour="primaryStrong" {...words}>
            Done
          </Text>
        </Touchable>
        <View style={styles.place}>
          {hasArrows && <IconButton {...back} colour="secondaryText" />}
          <View style={styles.words}>
            <Text role="heading" variant="label" {...words}>
              {title}
            </Text>
            <Text variant="caption" colour="secondaryText" {...words}>
              {detail}
            </Text>
          </View>
          {hasArrows && <IconButton {...on} colour="secondaryText" />}
        </View>
        <IconButton icon="arrow-undo-outline" label="Undo" disabled={!canUndo} onPress={undo} />
        <IconButton icon="arrow-redo-outline" label="Redo" disabled={!canRedo} onPress={redo} />
        <SyncSign />
        <IconButton
          icon="ellipsis-horizontal"
          label="Page menu"
          onPress={() => {
            finishText();
            setMenuOpen(true);
          }}
        />
      </View>
      {page && (
        <PageMenu
          visible={isMenuOpen}
          page={page}
          title={pageLabel(page, index)}
          turns={count > 1 && !hasArrows ? [back, on] : []}
          onClose={() => setMenuOpen(false)}
        />
      )}
    </SafeAreaView>
  );
}

const turnTo = (id: string | undefined) => router.setParams({ id });

const useStyles = themedStyles((palette) => ({
  header: { backgroundColor: palette.card, borderBottomWidth: 1, borderColor: palette.border },
  bar: { height: 52, flexDirection: 'row', alignItems: 'center' },
  done: { height: TOUCH_TARGET, justifyContent: 'center', paddingLeft: space.lg, paddingRight: space.xs },
  place: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  words: { flexShrink: 1 },
}));
