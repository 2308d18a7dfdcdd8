import { useWindowDimensions } from 'react-native';
import { TOOL_HEIGHT } from '@/components/pickers/ToolButton';
import { space } from '@/theme';

export const TOOLBAR_HEIGHT = TOOL_HEIGHT + space.sm;
/** Always kept free above the toolbar, so that the page never moves. Further rows rise over the desk. */
export const TRAY_ROOM = TOOL_HEIGHT + 2 * space.sm;

/** Whether the desk under the page has room for an inspector's second row. */
export function useRoomForRows(): boolean {
  const { width, height } = useWindowDimensions();
  return height >= 700 && width < 760;
}
