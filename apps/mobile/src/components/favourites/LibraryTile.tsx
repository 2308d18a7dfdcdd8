import { useWindowDimensions, View } from 'react-native';
import { Tile, type TileProps } from '@/components/assets/Tile';
import { Text } from '@/components/ui';
import type { LibraryItem } from '@/stores/library';
import { space, typeScale } from '@/theme';

export const useCaptionHeight = (): number =>
  space.xs + Math.ceil(typeScale.caption.lineHeight * useWindowDimensions().fontScale);

export function LibraryTile(props: TileProps<LibraryItem>) {
  return (
    <View style={{ width: props.size, gap: space.xs }}>
      <Tile {...props} />
      <Text aria-hidden variant="caption" colour="secondaryText" numberOfLines={1}>
        {props.item.name}
      </Text>
    </View>
  );
}
