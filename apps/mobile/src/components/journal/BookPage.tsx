import { StyleSheet, View } from 'react-native';
import { Gradient } from '@/components/journals/Gradient';
import { Text, Touchable } from '@/components/ui';
import { outOfReach } from '@/lib/out-of-reach';
import { bookbinding, radius, space } from '@/theme';
import type { BookProps } from './book-layout';
import { PageLink } from './PageLink';

interface BookPageProps extends BookProps {
  index: number;
}

/** What lies at one place in the book: a page, the offer of a page after the last, or the endpaper. */
export function BookPage({ pages, layout, spread, index, onPress }: BookPageProps) {
  const { pageWidth: width, pageHeight: height, rim } = layout;
  const page = pages[index];
  const isLeft = index % 2 === 0;
  return (
    <View
      style={[styles.leaf, { top: rim, width, height }, isLeft ? { left: rim } : { right: rim }]}
      {...outOfReach(Math.floor(index / 2) !== spread)}
    >
      {page && (
        <PageLink key={page.id} page={page} index={index} width={width} onPress={() => onPress(page)} />
      )}
      {index === pages.length && (
        <Touchable aria-label="Add a page here" style={styles.offer} onPress={() => onPress(undefined)}>
          <Text variant="display" style={styles.words}>
            +
          </Text>
          <Text variant="label" centred style={styles.words}>
            Add a page here
          </Text>
        </Touchable>
      )}
      <View style={[styles.gutter, isLeft ? styles.onTheRight : styles.onTheLeft]}>
        <Gradient {...bookbinding.gutter} angle={isLeft ? 270 : 90} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  leaf: { position: 'absolute', backgroundColor: bookbinding.endpaper },
  offer: {
    flex: 1,
    margin: space.md,
    padding: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radius.input,
    borderColor: bookbinding.labelRule,
  },
  words: { color: bookbinding.labelInk },
  gutter: { position: 'absolute', top: 0, bottom: 0, width: '11%', pointerEvents: 'none' },
  onTheLeft: { left: 0 },
  onTheRight: { right: 0 },
});
