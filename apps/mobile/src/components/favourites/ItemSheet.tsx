import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Destination } from '@/components/assets/destinations';
import { PreviewSheet } from '@/components/assets/PreviewSheet';
import { Row, Text } from '@/components/ui';
import { refile, removeFromLibrary, type LibraryItem } from '@/stores/library';
import { space } from '@/theme';
import { FolderChoices } from './FolderChoices';
import { LabelsDialog } from './LabelsDialog';

interface ItemSheetProps {
  item: LibraryItem;
  destination: Destination;
  onCut: () => void;
  onClose: () => void;
}

export function ItemSheet({ item, destination, onCut, onClose }: ItemSheetProps) {
  const [isLabelling, setIsLabelling] = useState(false);
  const closingFirst = (act: () => void) => () => {
    onClose();
    act();
  };
  const isOwnPicture = item.entity === 'scrap' && item.record.kind === 'picture';
  return (
    <PreviewSheet item={item} destination={destination} onClose={onClose}>
      <View style={styles.rows}>
        {isOwnPicture && (
          <Row
            icon="cut-outline"
            label="Cut out"
            detail="Crop, lift off, trace or split"
            onPress={closingFirst(onCut)}
          />
        )}
        <Row
          icon="pricetag-outline"
          label="Name and tags"
          detail={item.record.tags.join(', ') || undefined}
          onPress={() => setIsLabelling(true)}
        />
        <Row
          icon="trash-outline"
          label="Remove from Favourites"
          destructive
          onPress={closingFirst(() => removeFromLibrary([item]))}
        />
      </View>
      <Text role="heading" variant="label" style={styles.heading}>
        Folders
      </Text>
      <FolderChoices items={[item]} />
      {isLabelling && (
        <LabelsDialog
          title="Name and tags"
          labels={item.record}
          placeholder={item.name}
          onSave={(labels) => refile([item], () => labels)}
          onClose={() => setIsLabelling(false)}
        />
      )}
    </PreviewSheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -space.lg, marginVertical: -space.sm },
  heading: { marginBottom: -space.sm },
});
