import type { Journal } from '@junk-journal/records';
import { FlatList, StyleSheet, View } from 'react-native';
import { useMeasuredSize } from '@/lib/use-measured-size';
import { useSync } from '@/stores/sync';
import { space, TABLET_WIDTH } from '@/theme';
import { FirstJournalTile } from './FirstJournalTile';
import { JournalTile } from './JournalTile';

interface JournalShelfProps {
  journals: readonly Journal[];
  onCreate: () => void;
  onOptions: (journal: Journal) => void;
}

const COVER_WIDTH = 170;

export function JournalShelf({ journals, onCreate, onOptions }: JournalShelfProps) {
  const [{ width } = { width: 0 }, onLayout] = useMeasuredSize();
  const gap = width < TABLET_WIDTH ? space.lg : space.xl;
  const columns = Math.max(2, Math.floor(width / COVER_WIDTH));
  const tileWidth = Math.floor((width - gap * (columns + 1)) / columns);
  // A new device cannot know that the shelf is empty until it has heard from the server.
  const isEmpty = useSync(({ hasHistory }) => hasHistory) && journals.every(({ isDaily }) => isDaily);
  const tiles = isEmpty ? [...journals, null] : journals;

  return (
    <View style={styles.shelf} onLayout={onLayout}>
      {width > 0 && (
        <FlatList
          key={columns}
          data={tiles}
          numColumns={columns}
          keyExtractor={(journal) => journal?.id ?? 'first'}
          contentContainerStyle={[styles.content, { paddingHorizontal: gap }]}
          columnWrapperStyle={{ gap }}
          renderItem={({ item }) =>
            item ? (
              <JournalTile journal={item} width={tileWidth} onOptions={onOptions} />
            ) : (
              <FirstJournalTile width={tileWidth} onPress={onCreate} />
            )
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { flex: 1 },
  content: { paddingTop: space.sm, paddingBottom: space.lg, gap: space.md },
});
