import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { Button, Icon, Text } from '@/components/ui';
import { deviceStore, useJournals } from '@/stores/account';
import { space, themedStyles } from '@/theme';

const EDGES: Edge[] = ['bottom', 'left', 'right'];

/** It takes its own room under the screens, so that it covers no control. */
export function SaveFailureBanner() {
  const styles = useStyles();
  const hasFailed = useJournals((snapshot) => snapshot.saveFailure !== null);
  if (!hasFailed) return null;
  return (
    <SafeAreaView role="alert" edges={EDGES} style={styles.banner}>
      <Icon name="alert-circle" colour="error" />
      <Text variant="small" colour="error" style={styles.message}>
        This device could not save your latest changes. Free some space, and keep the app open until then.
      </Text>
      <Button compact variant="danger" label="Save again" onPress={() => void deviceStore().save()} />
    </SafeAreaView>
  );
}

const useStyles = themedStyles((palette) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingVertical: space.sm,
    backgroundColor: palette.errorTint,
  },
  message: { flex: 1 },
}));
