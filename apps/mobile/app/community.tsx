import type { RequestQuery } from '@junk-journal/records';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RequestList } from '@/components/community/RequestList';
import { RequestSheet } from '@/components/community/RequestSheet';
import { Button, Chips, Screen } from '@/components/ui';
import { readingColumn, space } from '@/theme';

const SORTS = [
  { value: 'votes', label: 'Most votes' },
  { value: 'newest', label: 'Newest' },
] as const;

export default function CommunityScreen() {
  const [sort, setSort] = useState<RequestQuery['sort']>('votes');
  const [writing, setWriting] = useState(false);
  const write = () => setWriting(true);
  const showPosted = () => {
    setWriting(false);
    setSort('newest');
  };
  return (
    <Screen
      title="Community"
      back
      actions={<Button label="Request" icon="add" variant="plain" compact onPress={write} />}
    >
      <View style={styles.column}>
        <Chips label="Sort" options={SORTS} value={sort} onChange={setSort} />
        <RequestList sort={sort} onRequest={write} />
      </View>
      <RequestSheet visible={writing} onClose={() => setWriting(false)} onPosted={showPosted} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, ...readingColumn, gap: space.sm },
});
