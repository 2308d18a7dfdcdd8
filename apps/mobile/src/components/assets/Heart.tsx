import type { StyleProp, ViewStyle } from 'react-native';
import { Touchable } from '@/components/ui';
import { Badge } from './Badge';
import type { Insertable } from './insertable';
import { useHeart } from './use-heart';

interface HeartProps {
  item: Insertable;
  style?: StyleProp<ViewStyle>;
}

export function Heart({ item, style }: HeartProps) {
  const { isHearted, toggle } = useHeart(item);
  return (
    <Touchable
      role="switch"
      aria-checked={isHearted}
      aria-label={`Favourite ${item.name}`}
      style={style}
      onPress={toggle}
    >
      <Badge kind={isHearted ? 'hearted' : 'unhearted'} />
    </Touchable>
  );
}
