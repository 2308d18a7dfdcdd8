import type { Cover } from '@junk-journal/records';
import { StyleSheet, View } from 'react-native';
import { boardColourOf } from '@/components/journals/cover-geometry';
import { bookbinding, radius, shadow } from '@/theme';
import type { BookLayout, Half } from './book-layout';

interface BookBoardProps {
  cover: Cover;
  layout: BookLayout;
  half: Half;
}

const LEAF_EDGES = [0.45, 0.3, 0.15];

/** Half of an open book under its top page: the board, and the edges of the leaves beneath. */
export function BookBoard({ cover, layout: { board, rim, pageWidth }, half }: BookBoardProps) {
  const spine = half === 'left' ? 'right' : 'left';
  return (
    <View style={[styles.board, styles[half], board, { backgroundColor: boardColourOf(cover) }]}>
      {LEAF_EDGES.map((share, depth) => (
        <View
          key={share}
          style={[
            styles.leaf,
            { [spine]: 0, top: rim + 2 - depth, bottom: rim + 1 - depth, width: pageWidth + rim * share },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { position: 'absolute', top: 0, boxShadow: shadow.page, pointerEvents: 'none' },
  left: { left: 0, borderTopLeftRadius: radius.input, borderBottomLeftRadius: radius.input },
  right: { right: 0, borderTopRightRadius: radius.input, borderBottomRightRadius: radius.input },
  leaf: {
    position: 'absolute',
    borderWidth: 0.5,
    borderRadius: 2,
    borderColor: bookbinding.pageEdgeRule,
    backgroundColor: bookbinding.pageEdge,
  },
});
