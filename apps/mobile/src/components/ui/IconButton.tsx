import { radius, themedStyles, TOUCH_TARGET, type ColourName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  colour?: ColourName;
  /** Set for a button that stays on or off. */
  active?: boolean;
}

export function IconButton({ icon, label, colour = 'text', active, style, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...(active !== undefined && { role: 'switch', 'aria-checked': active })}
      style={[styles.button, active && styles.active, style]}
      {...props}
    >
      <Icon name={icon} colour={active ? 'primaryStrong' : colour} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  active: { backgroundColor: palette.primaryTint },
}));
