import { StyleSheet, View } from 'react-native';
import { Button, Icon, Text } from '@/components/ui';
import { recheckCatalogue } from '@/stores/catalogue';
import { space } from '@/theme';

export function OfflineNote() {
  return (
    <View role="status" style={styles.note}>
      <Icon name="cloud-offline-outline" size={18} colour="secondaryText" />
      <Text variant="small" colour="secondaryText" style={styles.words}>
        Showing what is on this device
      </Text>
      <Button compact variant="plain" label="Try again" onPress={() => void recheckCatalogue()} />
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  words: { flex: 1 },
});
