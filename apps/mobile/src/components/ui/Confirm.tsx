import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, shadow, space, themedStyles } from '@/theme';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmProps {
  visible?: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function Confirm({
  visible = true,
  title,
  message,
  cancelLabel = 'Cancel',
  children,
  ...choice
}: ConfirmProps) {
  const styles = useStyles();
  if (!visible) return null;
  return (
    <Overlay place="centre" onDismiss={choice.onCancel}>
      <View role="alertdialog" aria-modal aria-label={title} style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message && <Text colour="secondaryText">{message}</Text>}
          {children}
          <View style={styles.choices}>
            <Button label={cancelLabel} variant="neutral" style={styles.choice} onPress={choice.onCancel} />
            <Button
              label={choice.confirmLabel}
              variant={choice.destructive ? 'danger' : 'filled'}
              busy={choice.busy}
              style={styles.choice}
              onPress={choice.onConfirm}
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((palette) => ({
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '88%',
    borderRadius: radius.dialog,
    backgroundColor: palette.card,
    boxShadow: shadow.lifted,
  },
  content: { padding: space.xl, gap: space.md },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
  choice: { flexGrow: 1 },
}));
