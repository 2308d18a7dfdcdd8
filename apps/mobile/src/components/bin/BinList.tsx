import { LIMITS } from '@junk-journal/records';
import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/ui';
import { useJournals } from '@/stores/account';
import { readingColumn, space } from '@/theme';
import { binEntries } from './bin-entries';
import { BinRow } from './BinRow';

export function BinList() {
  const journal = useJournals(({ tables }) => tables.journal);
  const page = useJournals(({ tables }) => tables.page);
  const entries = useMemo(() => binEntries({ journal, page }), [journal, page]);
  return (
    <FlatList
      data={entries}
      keyExtractor={({ record }) => record.id}
      renderItem={({ item }) => <BinRow {...item} />}
      windowSize={5}
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <EmptyState
          icon="trash-outline"
          title="Nothing here"
          message={`Pages and journals that you delete wait here for ${LIMITS.daysInBin} days, in case you want them back.`}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    ...readingColumn,
    padding: space.lg,
    gap: space.md,
  },
});
