import type { Lock } from '@junk-journal/rules';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/ui';
import { haptics } from '@/lib/haptics';
import { onPaper, radius, space, TOUCH_TARGET } from '@/theme';
import { Badge } from './Badge';
import { Heart } from './Heart';
import type { Insertable } from './insertable';
import { InsertablePicture } from './InsertablePicture';

export interface TileProps<Item> {
  item: Item;
  size: number;
  lock?: Lock;
  /** The asset's picture may come from the server. */
  isServed?: boolean;
  /** Set while several items are being chosen. */
  isSelected?: boolean;
  onPress: (item: Item) => void;
  onHold: (item: Item) => void;
  onBroken?: (item: Item) => void;
  /** Gives the tile a button that sends it to today's page. */
  onSend?: (item: Item) => void;
}

const LOCK_WORDS: Record<Lock, string> = { premium: 'Premium', milestone: 'streak reward, locked' };
const HOLD_ACTIONS = [{ name: 'longpress', label: 'Preview' }];
const HOLD_MS = 350;

function PlainTile<Item extends Insertable>({
  item,
  size,
  lock,
  isServed,
  isSelected,
  onPress,
  onHold,
  onBroken,
  onSend,
}: TileProps<Item>) {
  const isSelecting = isSelected !== undefined;
  const isSheet = item.type === 'asset' && item.asset.type === 'image';
  // A slip of the thumb should not remove something that the user made.
  const hasHeart = item.type !== 'scrap' || item.scrap.kind === 'shape';
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Touchable
        testID="tile"
        aria-label={lock ? `${item.name}, ${LOCK_WORDS[lock]}` : item.name}
        {...(isSelecting && { role: 'checkbox', 'aria-checked': isSelected })}
        accessibilityActions={HOLD_ACTIONS}
        onAccessibilityAction={() => onHold(item)}
        delayLongPress={HOLD_MS}
        style={styles.face}
        onPress={() => onPress(item)}
        onLongPress={() => {
          haptics.lift();
          onHold(item);
        }}
      >
        <InsertablePicture
          item={item}
          size={isSheet ? size : size - 2 * space.sm}
          fills={isSheet}
          served={isServed ? 'thumb' : undefined}
          onBroken={onBroken && (() => onBroken(item))}
        />
      </Touchable>
      {isSelected && <View style={styles.ring} />}
      {lock && <Badge kind={lock} style={styles.lock} />}
      {isSelecting && <Badge kind={isSelected ? 'selected' : 'unselected'} style={styles.choice} />}
      {!isSelecting && hasHeart && <Heart item={item} style={[styles.corner, styles.heart]} />}
      {!isSelecting && onSend && (
        <Touchable
          aria-label={`Add ${item.name} to today’s page`}
          style={[styles.corner, styles.send]}
          onPress={() => onSend(item)}
        >
          <Badge kind="send" />
        </Touchable>
      )}
    </View>
  );
}

export const Tile = memo(PlainTile) as typeof PlainTile;

const styles = StyleSheet.create({
  tile: {
    borderRadius: radius.card,
    backgroundColor: onPaper.border,
    userSelect: 'none',
  },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: onPaper.primary,
    pointerEvents: 'none',
  },
  lock: { position: 'absolute', left: 6, bottom: 6 },
  choice: { position: 'absolute', top: 6, right: 6 },
  corner: {
    position: 'absolute',
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'flex-end',
    padding: 6,
  },
  heart: { top: 0 },
  send: { bottom: 0, justifyContent: 'flex-end' },
});
