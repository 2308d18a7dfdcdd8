import type { Journal } from '@junk-journal/records';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Text, Touchable } from '@/components/ui';
import { haptics } from '@/lib/haptics';
import { openJournal } from '@/lib/navigation';
import { useIsOnlyOnDevice } from '@/stores/sync';
import { space, TOUCH_TARGET } from '@/theme';
import { HeldBackMark } from './HeldBackMark';
import { JournalCover } from './JournalCover';
import { usePageCountLabel } from './page-count';

interface JournalTileProps {
  journal: Journal;
  width: number;
  onOptions: (journal: Journal) => void;
}

export function JournalTile({ journal, width, onOptions }: JournalTileProps) {
  const pageCount = usePageCountLabel(journal);
  const heldBack = useIsOnlyOnDevice(journal.id);
  return (
    <View style={{ width }}>
      <Touchable
        testID="journal-tile"
        onPress={() => openJournal(journal.id)}
        onLongPress={() => {
          haptics.lift();
          onOptions(journal);
        }}
      >
        <View>
          <JournalCover journal={journal} width={width} />
          {heldBack && <HeldBackMark />}
        </View>
        <View style={styles.words}>
          <View style={styles.title}>
            {journal.isDaily && <Icon name="pin" size={14} colour="primaryStrong" />}
            <Text variant="label" numberOfLines={1} style={styles.name}>
              {journal.title}
            </Text>
          </View>
          <Text variant="caption" colour="secondaryText" tabular>
            {pageCount}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${journal.title}`}
        colour="secondaryText"
        style={styles.options}
        onPress={() => onOptions(journal)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  words: {
    minHeight: TOUCH_TARGET,
    marginTop: space.xs,
    paddingRight: TOUCH_TARGET - space.sm,
    justifyContent: 'center',
    userSelect: 'none',
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  name: { flexShrink: 1 },
  options: { position: 'absolute', right: -space.sm, bottom: 0 },
});
