import { daysLeftInBin } from '@junk-journal/rules';
import { StyleSheet, View } from 'react-native';
import { JournalCover } from '@/components/journals/JournalCover';
import { PageThumbnail } from '@/components/page-view';
import { Button, Card, Text } from '@/components/ui';
import { counted } from '@/lib/counted';
import { restoreJournal } from '@/stores/journal-actions';
import { restorePage } from '@/stores/page-actions';
import { radius, shadow, space } from '@/theme';
import type { BinEntry } from './bin-entries';

const PICTURE_WIDTH = 54;

export function BinRow({ record, deletedAt, name, detail }: BinEntry) {
  const isJournal = 'pageOrder' in record;
  return (
    <Card flush testID="bin-row" style={styles.row}>
      {isJournal ? (
        <JournalCover journal={record} width={PICTURE_WIDTH} />
      ) : (
        <PageThumbnail holder={record} width={PICTURE_WIDTH} style={styles.page} />
      )}
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="small" colour="secondaryText" numberOfLines={1}>
          {detail}
        </Text>
        <Text variant="caption" colour="secondaryText">
          {`${counted(daysLeftInBin(deletedAt), 'day')} left`}
        </Text>
      </View>
      <Button
        compact
        variant="tinted"
        label="Restore"
        aria-label={`Restore ${name}, ${detail}`}
        onPress={() => (isJournal ? restoreJournal(record) : restorePage(record))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  page: { borderRadius: radius.page, boxShadow: shadow.page },
  words: { flex: 1 },
});
