import { memo, useRef } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { radius, space, themedStyles, TOUCH_TARGET } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** How much of the row stays in view before a chip that is brought into view. */
const LEAD_IN = 160;

/** One of many, in a row that scrolls. It brings its own side margins. */
function PlainChips<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  // A chip that starts out chosen may lie past the edge.
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    scroller.current?.scrollTo({ x: Math.max(0, layout.x - LEAD_IN), animated: false });
  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        const colour = chosen ? 'primaryStrong' : 'secondaryText';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            style={styles.target}
            onLayout={(event) => chosen && reveal(event)}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.chip, chosen && styles.chosen]}>
              {option.icon && <Icon name={option.icon} size={16} colour={colour} />}
              <Text variant="label" colour={colour}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

export const Chips = memo(PlainChips) as typeof PlainChips;

const useStyles = themedStyles((palette) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { paddingHorizontal: space.lg, gap: space.sm },
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  chosen: { backgroundColor: palette.primaryTint, borderColor: palette.primary },
}));
