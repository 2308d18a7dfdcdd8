import { categoryLabel } from '@junk-journal/catalogue';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, IconButton, Notice, Sheet, Text } from '@/components/ui';
import { useCatalogue } from '@/stores/catalogue';
import { onPaper, radius, READING_WIDTH, space } from '@/theme';
import type { Destination } from './destinations';
import type { Insertable } from './insertable';
import { InsertablePicture } from './InsertablePicture';
import { useHeart } from './use-heart';
import { milestoneHint } from './use-locks';
import { usePicking } from './use-picking';

interface PreviewSheetProps {
  item: Insertable;
  isServed?: boolean;
  destination: Destination;
  onClose: () => void;
  /** Stands in for the line that names an asset's category. */
  children?: ReactNode;
}

export function PreviewSheet({ item, isServed, destination, onClose, children }: PreviewSheetProps) {
  const { lockOf, pick, fillPage } = usePicking(useCatalogue().catalogue, destination);
  const { isHearted, toggle } = useHeart(item);
  const { width, height } = useWindowDimensions();
  const size = Math.min(Math.min(width, READING_WIDTH) - 4 * space.lg, height * (children ? 0.3 : 0.42));
  const lock = lockOf(item);
  const closeIfPlaced = (isPlaced: boolean) => isPlaced && onClose();

  return (
    <Sheet
      title={item.name}
      onClose={onClose}
      actions={
        <IconButton
          role="switch"
          aria-checked={isHearted}
          label="Favourite"
          icon={isHearted ? 'heart' : 'heart-outline'}
          colour={isHearted ? 'accent' : 'secondaryText'}
          onPress={toggle}
        />
      }
      footer={
        <>
          <Button
            label={lock === 'premium' ? 'Unlock with Premium' : destination.label}
            icon={lock ? 'lock-closed' : 'add'}
            disabled={lock === 'milestone'}
            onPress={() => void pick(item).then(closeIfPlaced)}
          />
          {!lock && item.type === 'asset' && item.asset.type === 'image' && (
            <Button
              label="Fill the page"
              variant="tinted"
              icon="expand"
              onPress={() => void fillPage(item).then(closeIfPlaced)}
            />
          )}
        </>
      }
    >
      <View style={styles.stage}>
        <InsertablePicture item={item} size={size} served={isServed ? 'full' : undefined} />
      </View>
      {lock === 'milestone' && <Notice tone="note" message={milestoneHint(item)} />}
      {children ??
        (item.type === 'asset' && (
          <Text variant="small" colour="secondaryText">
            {[categoryLabel(item.asset.category), ...item.asset.tags].join(' · ')}
          </Text>
        ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: onPaper.border,
  },
});
