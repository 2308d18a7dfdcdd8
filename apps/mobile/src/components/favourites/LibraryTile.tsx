import { localDate } from '@junk-journal/rules';
import { useWindowDimensions, View } from 'react-native';
import { Tile, type TileProps } from '@/components/assets/Tile';
import { Text } from '@/components/ui';
import { formatDate } from '@/lib/locale';
import type { LibraryItem } from '@/stores/library';
import { space, typeScale } from '@/theme';

export const useCaptionHeight = (): number =>
  space.xs + Math.ceil(typeScale.caption.lineHeight * useWindowDimensions().fontScale);

/** The day on which a photo was added tells it from the others better than "Picture" does. */
function captionOf({ entity, record, name }: LibraryItem): string {
  const isUnnamedPicture = entity === 'scrap' && record.kind === 'picture' && !record.name;
  return isUnnamedPicture ? formatDate(localDate(new Date(record.createdAt)), 'day-month') : name;
}

export function LibraryTile(props: TileProps<LibraryItem>) {
  return (
    <View style={{ width: props.size, gap: space.xs }}>
      <Tile {...props} />
      <Text aria-hidden variant="caption" colour="secondaryText" numberOfLines={1}>
        {captionOf(props.item)}
      </Text>
    </View>
  );
}
