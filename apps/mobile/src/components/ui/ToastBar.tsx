import { View } from 'react-native';
import type { ToastConfigParams } from 'react-native-toast-message';
import { radius, shadow, space, themedStyles, TOUCH_TARGET } from '@/theme';
import { Icon } from './Icon';
import type { ToastAction } from './notify';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ToastBarProps = ToastConfigParams<{ action?: ToastAction } | undefined>;

export function ToastBar({ type, text1, props, isVisible, hide }: ToastBarProps) {
  const styles = useStyles();
  if (!isVisible) return null;
  const action = props?.action;
  return (
    <View role={type === 'error' ? 'alert' : 'status'} aria-live="polite" testID="toast" style={styles.bar}>
      <View style={styles.words}>
        {type === 'error' && <Icon name="alert-circle" colour="onInverse" />}
        <Text variant="small" colour="onInverse" style={styles.message}>
          {text1}
        </Text>
      </View>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <Text variant="label" colour="primaryTint">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    width: '92%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: palette.inverse,
    boxShadow: shadow.lifted,
    // Only its button takes a touch: work goes on under the rest.
    pointerEvents: 'box-none',
  },
  words: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: space.md },
  action: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
}));
