import { templatePreviewUrl } from '@junk-journal/backend-client';
import type { TemplatePage } from '@junk-journal/records';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { pageHeightFor } from '@/components/journals/cover-geometry';
import { serverAddress } from '@/lib/server-address';
import type { TemplateEntry } from '@/stores/templates';
import { radius, shadow } from '@/theme';
import { FilledPage } from './FilledPage';

interface TemplatePictureProps {
  entry: TemplateEntry;
  /** Without it, the server's preview is shown. */
  page: TemplatePage | undefined;
  date: string;
  width: number;
}

export function TemplatePicture({
  entry: { id, previewKey, paper },
  page,
  date,
  width,
}: TemplatePictureProps) {
  if (page) return <FilledPage page={page} date={date} width={width} keptAs={id} />;
  return (
    <View
      aria-hidden
      style={[styles.page, { width, height: pageHeightFor(width), backgroundColor: paper?.colour }]}
    >
      {previewKey && (
        <Image
          source={{ uri: templatePreviewUrl(`${serverAddress}/api`, previewKey) }}
          recyclingKey={previewKey}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden', borderRadius: radius.page, boxShadow: shadow.paper },
});
