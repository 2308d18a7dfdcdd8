import { useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ToolButton } from '@/components/pickers/ToolButton';
import type { IconName } from '@/components/ui';
import { READING_WIDTH, themedStyles } from '@/theme';
import { TOOLBAR_HEIGHT, TRAY_ROOM } from './dock-layout';

const TOOLS = {
  Text: 'text-outline',
  Sticker: 'happy-outline',
  Shape: 'shapes-outline',
  Image: 'image-outline',
  Draw: 'brush-outline',
  Background: 'grid-outline',
  Layers: 'layers-outline',
} as const satisfies Record<string, IconName>;

export type ToolName = keyof typeof TOOLS;

interface ToolbarProps {
  active: Partial<Record<ToolName, boolean>>;
  onPress: (tool: ToolName) => void;
}

/** So that all seven tools stay in view, the captions shrink below one width and give way below the next. */
const ROOM_FOR = { captions: 375, smallCaptions: 320 };

export function Toolbar({ active, onPress }: ToolbarProps) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const room = width / fontScale;
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.ground}>
      <View role="toolbar" aria-label="Tools" style={styles.tools}>
        {(Object.keys(TOOLS) as ToolName[]).map((tool) => (
          <ToolButton
            key={tool}
            label={tool}
            icon={TOOLS[tool]}
            active={active[tool]}
            aria-expanded={active[tool]}
            style={styles.tool}
            compact={room < ROOM_FOR.captions}
            captionless={room < ROOM_FOR.smallCaptions}
            onPress={() => onPress(tool)}
          />
        ))}
      </View>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((palette) => ({
  ground: {
    marginTop: TRAY_ROOM,
    backgroundColor: palette.card,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  tool: { flexShrink: 1 },
  tools: {
    width: '100%',
    maxWidth: READING_WIDTH,
    height: TOOLBAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
  },
}));
