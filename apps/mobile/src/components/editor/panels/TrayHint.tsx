import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TOOL_HEIGHT } from '@/components/pickers/ToolButton';
import { Button, Text } from '@/components/ui';
import { space, usePalette } from '@/theme';

interface TrayHintProps {
  message: string;
  busy?: boolean;
  action?: { label: string; onPress: () => void };
}

export function TrayHint({ message, busy, action }: TrayHintProps) {
  const palette = usePalette();
  return (
    <View style={styles.hint}>
      {busy && <ActivityIndicator aria-hidden color={palette.primaryStrong} />}
      <Text
        aria-live="polite"
        variant="small"
        colour="secondaryText"
        centred
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.message}
      >
        {message}
      </Text>
      {action && <Button compact variant="tinted" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    maxWidth: '100%',
    minHeight: TOOL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
  },
  message: { flexShrink: 1 },
});
