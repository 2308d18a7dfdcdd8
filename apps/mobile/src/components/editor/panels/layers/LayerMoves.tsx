import { View } from 'react-native';
import { IconButton, Text } from '@/components/ui';
import { useSelectedElements } from '@/stores/editor';
import { themedStyles, space } from '@/theme';
import { ScrollRow } from '@/components/pickers/ScrollRow';
import { LAYER_MOVES } from './layer-moves';
import { placeInWords } from './layer-name';

export function LayerMoves() {
  const styles = useStyles();
  const selected = useSelectedElements();
  const [first] = selected;
  const reading = selected.length > 1 ? `${selected.length} selected` : first && placeInWords(first);
  return (
    <View style={styles.moves}>
      <Text aria-live="polite" variant="caption" colour="secondaryText" centred tabular>
        {reading ?? 'Choose a layer to move it, or drag its handle to restack.'}
      </Text>
      {first && (
        <ScrollRow>
          {LAYER_MOVES.map(({ act, isMirrored, ...button }) => (
            <View key={button.label} style={isMirrored && styles.mirrored}>
              <IconButton {...button} onPress={() => act()} />
            </View>
          ))}
        </ScrollRow>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  moves: {
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  mirrored: { transform: [{ scaleX: -1 }] },
}));
