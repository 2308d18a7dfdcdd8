import type { Journal } from '@junk-journal/records';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { space } from '@/theme';
import { JournalCover } from './JournalCover';
import { usePageCountLabel } from './page-count';

interface JournalRowProps {
  journal: Journal;
  onPress: () => void;
}

export function JournalRow({ journal, onPress }: JournalRowProps) {
  const pageCount = usePageCountLabel(journal);
  return (
    <Touchable aria-label={`${journal.title}, ${pageCount}`} style={styles.row} onPress={onPress}>
      <JournalCover journal={journal} width={42} />
      <View style={styles.words}>
        <Text numberOfLines={2}>{journal.title}</Text>
        <Text variant="small" colour="secondaryText" tabular>
          {pageCount}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
