import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoMatches } from '@/components/assets/NoMatches';
import { SearchRow } from '@/components/assets/SearchRow';
import { LoadFailure, Segments, Skeleton, type Option } from '@/components/ui';
import { openTemplate } from '@/lib/navigation';
import { useToday } from '@/stores/today';
import { space } from '@/theme';
import { TemplateGrid } from './TemplateGrid';
import { useCollection, type CollectionFilter } from './use-collection';

const KINDS: Option<CollectionFilter['kind']>[] = [
  { value: 'page', label: 'Pages' },
  { value: 'journal', label: 'Journals' },
];

const SORTS: Option<CollectionFilter['sort']>[] = [
  { value: 'popular', label: 'Popular' },
  { value: 'new', label: 'New' },
];

export function CollectionView() {
  const today = useToday();
  const [filter, setFilter] = useState<CollectionFilter>({ q: '', kind: 'page', sort: 'popular' });
  const [isPulled, setPulled] = useState(false);
  const { data, error, refetch, fetchNextPage, hasNextPage } = useCollection(filter);
  const change = (part: Partial<CollectionFilter>) => setFilter({ ...filter, ...part });

  function refresh() {
    setPulled(true);
    void refetch().finally(() => setPulled(false));
  }

  return (
    <>
      <SearchRow label="Search the Collection" value={filter.q} onChangeText={(q) => change({ q })} />
      <View style={styles.choices}>
        <View style={styles.choice}>
          <Segments label="Kind" options={KINDS} value={filter.kind} onChange={(kind) => change({ kind })} />
        </View>
        <View style={styles.choice}>
          <Segments label="Order" options={SORTS} value={filter.sort} onChange={(sort) => change({ sort })} />
        </View>
      </View>
      {error && <LoadFailure error={error} onRetry={() => void refetch()} />}
      {!error && !data && <Skeleton style={styles.skeleton} />}
      {!error && data && (
        <TemplateGrid
          key={JSON.stringify(filter)}
          entries={data}
          date={today}
          empty={<NoMatches onShowAll={() => change({ q: '' })} />}
          refreshing={isPulled}
          onRefresh={refresh}
          onEndReached={() => hasNextPage && void fetchNextPage({ cancelRefetch: false })}
          onPress={({ id }) => openTemplate(id)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  choice: { flexGrow: 1, flexBasis: 165 },
  skeleton: { height: 230, margin: space.lg },
});
