import type { RequestQuery } from '@junk-journal/records';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState, LoadFailure, Skeleton } from '@/components/ui';
import { space } from '@/theme';
import { RequestCard } from './RequestCard';
import { useRequests } from './use-requests';

interface RequestListProps {
  sort: RequestQuery['sort'];
  onRequest: () => void;
}

export function RequestList({ sort, onRequest }: RequestListProps) {
  const { data, error, refetch, isRefetching, fetchNextPage, hasNextPage } = useRequests(sort);
  if (error) return <LoadFailure error={error} onRetry={() => void refetch()} />;
  if (!data) return <Skeleton style={styles.skeleton} />;
  return (
    <FlatList
      data={data}
      renderItem={({ item }) => <RequestCard request={item} />}
      contentContainerStyle={styles.list}
      refreshing={isRefetching}
      onRefresh={() => void refetch()}
      onEndReached={() => hasNextPage && void fetchNextPage({ cancelRefetch: false })}
      ListEmptyComponent={
        <EmptyState
          icon="bulb-outline"
          title="No requests yet"
          message="What would make your journal better?"
          action={{ label: 'Make the first one', onPress: onRequest }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: space.lg },
  skeleton: { height: 96, marginHorizontal: space.lg },
});
