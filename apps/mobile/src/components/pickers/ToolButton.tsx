import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable, type IconName, type TouchableProps } from '@/components/ui';
import { radius, space, themedStyles, TOUCH_TARGET, type ColourName } from '@/theme';

export interface ToolButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** An icon's name, or a sample of what the button stands for. */
  icon: IconName | ReactElement;
  colour?: ColourName;
  /** As narrow as a thumb allows, with a smaller caption. */
  compact?: boolean;
  captionless?: boolean;
  active?: boolean;
  /** Needs Premium. */
  locked?: boolean;
}

export const TOOL_HEIGHT = 52;
/** Captions grow with the system's text only as far as a row of fixed height allows. */
const LARGEST_CAPTION = 1.3;

export function ToolButton({
  label,
  icon,
  colour = 'text',
  compact,
  captionless,
  active,
  locked,
  style,
  ...props
}: ToolButtonProps) {
  const styles = useStyles();
  const ink = active ? 'primaryStrong' : colour;
  return (
    <Touchable
      aria-label={locked ? `${label}, Premium` : label}
      style={[styles.button, compact && styles.compact, active && styles.active, style]}
      {...props}
    >
      <View aria-hidden style={!captionless && styles.sample}>
        {typeof icon === 'string' ? <Icon name={icon} colour={ink} /> : icon}
      </View>
      {!captionless && (
        <Text
          variant="caption"
          colour={ink}
          numberOfLines={1}
          maxFontSizeMultiplier={LARGEST_CAPTION}
          style={compact && styles.smallCaption}
        >
          {label}
        </Text>
      )}
      {locked && (
        <View style={styles.lock}>
          <Icon name="lock-closed" size={10} colour="premiumStrong" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    height: TOOL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
  },
  compact: { paddingHorizontal: 0 },
  smallCaption: { fontSize: 10, letterSpacing: -0.2 },
  active: { backgroundColor: palette.primaryTint },
  sample: { height: 28, justifyContent: 'center' },
  lock: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: palette.premiumTint,
  },
}));
