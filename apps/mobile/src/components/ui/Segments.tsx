import { View } from 'react-native';
import { radius, shadow, space, themedStyles, TOUCH_TARGET } from '@/theme';
import type { ChoiceProps } from './Chips';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> extends ChoiceProps<Value> {
  /** The segments switch what is shown below, rather than set a value. */
  asTabs?: boolean;
  iconsOnly?: boolean;
}

/** One of a few, all in view. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
  asTabs,
  iconsOnly,
}: SegmentsProps<Value>) {
  const styles = useStyles();
  return (
    <View role={asTabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        const colour = chosen ? 'text' : 'secondaryText';
        return (
          <Touchable
            key={String(option.value)}
            aria-label={option.label}
            {...(asTabs
              ? { role: 'tab', 'aria-selected': chosen }
              : { role: 'radio', 'aria-checked': chosen })}
            style={[styles.segment, chosen && styles.chosen]}
            onPress={() => onChange(option.value)}
          >
            {option.icon && <Icon name={option.icon} size={18} colour={colour} />}
            {!iconsOnly && (
              <Text variant="label" colour={colour} centred style={styles.label}>
                {option.label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { flexDirection: 'row', borderRadius: radius.card, backgroundColor: palette.sunken },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.sunken,
  },
  chosen: { backgroundColor: palette.card, borderColor: palette.outline, boxShadow: shadow.card },
  label: { flexShrink: 1 },
}));
