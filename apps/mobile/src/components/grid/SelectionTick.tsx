import { View } from 'react-native';
import { Icon } from '@/components/ui';
import { onPaper, radius, space, themedStyles } from '@/theme';

interface SelectionTickProps {
  selected: boolean;
}

export function SelectionTick({ selected }: SelectionTickProps) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, selected && styles.framed]}>
      <View style={[styles.circle, selected && styles.ticked]}>
        {selected && <Icon name="checkmark" size={16} colour="onPrimary" />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    borderWidth: 3,
    borderRadius: radius.page,
    borderColor: onPaper.clear,
  },
  framed: { borderColor: palette.primary },
  circle: {
    width: 22,
    height: 22,
    margin: space.xs / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.round,
    borderColor: onPaper.outline,
    backgroundColor: onPaper.white,
  },
  ticked: { borderColor: palette.primaryStrong, backgroundColor: palette.primaryStrong },
}));
