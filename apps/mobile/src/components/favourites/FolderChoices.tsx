import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui';
import { setInFolder, useFolders } from '@/stores/folders';
import type { Filed } from '@/stores/library';
import { space } from '@/theme';
import { FolderNameDialog } from './FolderNameDialog';

interface FolderChoicesProps {
  items: readonly Filed[];
}

const LOOKS = {
  true: { icon: 'checkmark', variant: 'tinted' },
  mixed: { icon: 'remove', variant: 'neutral' },
  false: { icon: 'folder-outline', variant: 'neutral' },
} as const;

/** Puts the items into any number of folders, or takes them out. */
export function FolderChoices({ items }: FolderChoicesProps) {
  const folders = useFolders();
  const [isNaming, setIsNaming] = useState(false);
  return (
    <View style={styles.choices}>
      {folders.map(({ id, name }) => {
        const count = items.filter(({ record }) => record.folderIds.includes(id)).length;
        const checked = count === items.length || (count > 0 && 'mixed');
        return (
          <Button
            key={id}
            compact
            role="checkbox"
            aria-checked={checked}
            label={name}
            style={styles.choice}
            {...LOOKS[`${checked}`]}
            onPress={() => setInFolder(items, id, checked !== true)}
          />
        );
      })}
      <Button compact variant="plain" icon="add" label="New folder" onPress={() => setIsNaming(true)} />
      {isNaming && (
        <FolderNameDialog
          onCreated={({ id }) => setInFolder(items, id, true)}
          onClose={() => setIsNaming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: { maxWidth: '100%' },
});
