import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ActionBar } from '@/components/favourites/ActionBar';
import { photoContent } from '@/components/photos/photo-content';
import { pickPhotos, type PhotoSource } from '@/components/photos/pick-photos';
import { Button, Text } from '@/components/ui';
import { counted } from '@/lib/counted';
import { accountId } from '@/stores/account';
import { keepScraps, scrapIdOf } from '@/stores/scraps';
import { space, usePalette } from '@/theme';

interface AddPicturesBarProps {
  folderId?: string;
  onAdded?: () => void;
  /** Given the scrap of a photo just taken. */
  onPhotographed: (scrapId: string) => void;
}

export function AddPicturesBar({ folderId, onAdded, onPhotographed }: AddPicturesBarProps) {
  const palette = usePalette();
  const [progress, setProgress] = useState<{ done: number; total: number }>();
  // Not a toast, which would hide the one that names a bad file.
  const [repeats, setRepeats] = useState(0);

  async function add(source: PhotoSource): Promise<void> {
    const owner = accountId();
    setRepeats(0);
    const photos = await pickPhotos({
      source,
      multiple: true,
      onProgress: (done, total) => setProgress({ done, total }),
    });
    setProgress(undefined);
    const contents = photos.map((photo) => photoContent(photo));
    if (!contents[0] || owner !== accountId()) return;
    setRepeats(contents.length - keepScraps(contents, { folderIds: folderId ? [folderId] : [] }));
    onAdded?.();
    const scrapId = scrapIdOf(contents[0]);
    if (source === 'camera' && scrapId) onPhotographed(scrapId);
  }

  if (progress) {
    return (
      <ActionBar>
        <ActivityIndicator aria-hidden color={palette.primaryStrong} />
        <Text role="status" variant="label" tabular>
          Adding picture {progress.done + 1} of {progress.total}
        </Text>
      </ActionBar>
    );
  }
  return (
    <>
      <ActionBar>
        <Button
          compact
          variant="tinted"
          icon="images-outline"
          label="Add pictures"
          style={styles.button}
          onPress={() => void add('gallery')}
        />
        <Button
          compact
          variant="tinted"
          icon="camera-outline"
          label="Take a photo"
          style={styles.button}
          onPress={() => void add('camera')}
        />
      </ActionBar>
      {repeats > 0 && (
        <Text role="status" variant="small" colour="secondaryText" centred style={styles.note}>
          You had {counted(repeats, 'picture')} already, so {repeats === 1 ? 'it is' : 'each is'} kept once
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  button: { flex: 1 },
});
