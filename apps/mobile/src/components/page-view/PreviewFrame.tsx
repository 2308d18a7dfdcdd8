import { PAGE_SIZE, type Background } from '@junk-journal/records';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { QuickImage } from '@/lib/quick-image';
import { Paper } from './Paper';

export interface PreviewLayout {
  /** In points. A page is a third taller than this; content without paper is fitted into a square. */
  width: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

interface PreviewFrameProps extends PreviewLayout {
  background: Background | undefined;
  isBlank: boolean;
  uri: string | undefined;
  /** Tells a recycled list cell that its last picture belongs to something else. */
  subject: string;
}

export function PreviewFrame({ background, isBlank, uri, subject, width, style, testID }: PreviewFrameProps) {
  const height = background ? (width * PAGE_SIZE.height) / PAGE_SIZE.width : width;
  return (
    <View
      aria-hidden
      testID={testID}
      style={[styles.frame, { width, height, backgroundColor: background?.colour }, style]}
    >
      {isBlank && background && <Paper background={background} width={width} />}
      {!isBlank && uri && (
        <QuickImage
          key={subject}
          isLocal
          uri={uri}
          fit={background ? 'fill' : 'contain'}
          width="100%"
          height="100%"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', pointerEvents: 'none' } });
