import { PAGE_SIZE } from '@junk-journal/records';
import { useWindowDimensions } from 'react-native';
import { READING_WIDTH, space } from '@/theme';

/** The height that a heading, the date and the buttons take around a large preview. */
const ROOM_FOR_CONTROLS = 330;
const NARROWEST = 180;

/** The widest that a page can be while all of it stays in view. */
export function useLargeWidth(): number {
  const { width, height } = useWindowDimensions();
  const byHeight = ((height - ROOM_FOR_CONTROLS) * PAGE_SIZE.width) / PAGE_SIZE.height;
  return Math.floor(Math.max(NARROWEST, Math.min(Math.min(width, READING_WIDTH) - 2 * space.xl, byHeight)));
}
