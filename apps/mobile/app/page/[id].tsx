import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { MissingPage } from '@/components/editor/canvas/MissingPage';
import { PageCanvas } from '@/components/editor/canvas/PageCanvas';
import { useOpenPage } from '@/components/editor/canvas/use-open-page';
import { EditorDock } from '@/components/editor/panels/EditorDock';
import { EditorHeader } from '@/components/editor/panels/EditorHeader';
import { themedStyles } from '@/theme';

export default function PageEditor() {
  const styles = useStyles();
  const { page, isInBin } = useOpenPage(useLocalSearchParams<{ id: string }>().id);
  if (!page || isInBin) return <MissingPage isInBin={isInBin} />;
  return (
    <View style={styles.editor}>
      <EditorHeader />
      <PageCanvas page={page} />
      <EditorDock />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({ editor: { flex: 1, backgroundColor: palette.sunken } }));
