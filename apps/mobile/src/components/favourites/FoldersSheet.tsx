import type { Folder } from '@junk-journal/records';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, IconButton, Sheet, Text, Touchable } from '@/components/ui';
import { deleteFolder, moveFolder, useFolders } from '@/stores/folders';
import { space, TOUCH_TARGET } from '@/theme';
import { FolderNameDialog } from './FolderNameDialog';

interface FoldersSheetProps {
  onClose: () => void;
}

export function FoldersSheet({ onClose }: FoldersSheetProps) {
  const folders = useFolders();
  const [naming, setNaming] = useState<{ folder?: Folder }>();
  return (
    <Sheet
      title="Folders"
      onClose={onClose}
      footer={<Button label="New folder" icon="add" onPress={() => setNaming({})} />}
    >
      <View>
        {folders.length === 0 && (
          <Text colour="secondaryText">
            Keep a trip, a season or a colour together. An item can be in several folders.
          </Text>
        )}
        {folders.map((folder, index) => (
          <View key={folder.id} testID="folder-row" style={styles.row}>
            <Touchable
              aria-label={`Rename ${folder.name}`}
              style={styles.name}
              onPress={() => setNaming({ folder })}
            >
              <Text numberOfLines={2} style={styles.words}>
                {folder.name}
              </Text>
              <Icon name="pencil" size={14} colour="secondaryText" />
            </Touchable>
            <IconButton
              icon="arrow-up"
              label={`Move ${folder.name} up`}
              disabled={index === 0}
              onPress={() => moveFolder(folder, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label={`Move ${folder.name} down`}
              disabled={index === folders.length - 1}
              onPress={() => moveFolder(folder, index + 1)}
            />
            <IconButton
              icon="trash-outline"
              label={`Delete ${folder.name}`}
              colour="error"
              onPress={() => deleteFolder(folder)}
            />
          </View>
        ))}
      </View>
      {naming && <FolderNameDialog folder={naming.folder} onClose={() => setNaming(undefined)} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm, paddingVertical: space.xs },
  name: { flex: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flexShrink: 1 },
});
