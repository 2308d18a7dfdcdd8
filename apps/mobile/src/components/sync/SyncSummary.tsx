import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Icon, Notice, Text } from '@/components/ui';
import { syncNow, useSync } from '@/stores/sync';
import { space } from '@/theme';
import { useSyncLook } from './sync-looks';

export function SyncSummary() {
  const { icon, colour, label, detail } = useSyncLook();
  const trouble = useSync((sync) => sync.trouble);
  const [isBusy, setBusy] = useState(false);

  async function sync() {
    setBusy(true);
    await syncNow();
    setBusy(false);
  }

  return (
    <Card>
      <View role="status" style={styles.status}>
        <Icon name={icon} colour={colour} size={28} />
        <View style={styles.words}>
          <Text variant="strong">{label}</Text>
          <Text variant="small" colour="secondaryText">
            {detail}
          </Text>
        </View>
      </View>
      {trouble && <Notice tone="error" message={trouble} />}
      <Button variant="tinted" label="Sync now" busy={isBusy} onPress={() => void sync()} />
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
