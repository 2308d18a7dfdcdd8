import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { pickPhotos } from '@/components/photos/pick-photos';
import { Button, Notice, notifyError } from '@/components/ui';
import { space } from '@/theme';

interface CoverPictureFieldProps {
  error: string | undefined;
  onChange: (imageKey: string) => void;
}

const SOURCES = [
  { source: 'gallery', label: 'Gallery', icon: 'images-outline' },
  { source: 'camera', label: 'Camera', icon: 'camera-outline' },
] as const;

type Source = (typeof SOURCES)[number]['source'];

export function CoverPictureField({ error, onChange }: CoverPictureFieldProps) {
  const [busyWith, setBusyWith] = useState<Source>();

  async function pick(source: Source) {
    const [photo] = await pickPhotos({ source, multiple: false, onProgress: () => setBusyWith(source) });
    if (photo) onChange(photo.imageKey);
  }

  return (
    <>
      <View style={styles.sources}>
        {SOURCES.map(({ source, ...button }) => (
          <Button
            key={source}
            {...button}
            variant="tinted"
            busy={busyWith === source}
            style={styles.source}
            onPress={() =>
              void pick(source)
                .catch(notifyError)
                .finally(() => setBusyWith(undefined))
            }
          />
        ))}
      </View>
      {error && <Notice tone="error" message={error} />}
    </>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', gap: space.sm },
  source: { flex: 1 },
});
