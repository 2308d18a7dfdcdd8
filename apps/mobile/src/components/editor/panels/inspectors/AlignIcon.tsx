import type { TextPayload } from '@junk-journal/records';
import { View } from 'react-native';
import { themedStyles } from '@/theme';

interface AlignIconProps {
  align: TextPayload['align'];
}

const SIDES = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;
const LINE_WIDTHS = [20, 11, 16];

export function AlignIcon({ align }: AlignIconProps) {
  const styles = useStyles();
  return (
    <View style={[styles.lines, { alignItems: SIDES[align] }]}>
      {LINE_WIDTHS.map((width) => (
        <View key={width} style={[styles.line, { width }]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  lines: { gap: 4 },
  line: { height: 2, borderRadius: 1, backgroundColor: palette.text },
}));
