import type { Page } from '@junk-journal/records';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { PageThumbnail } from '@/components/page-view';
import { Text, Touchable } from '@/components/ui';
import { formatBriefly } from '@/lib/locale';
import { useToday } from '@/stores/today';
import { radius, shadow, space, themedStyles } from '@/theme';

interface SpreadStripProps {
  pages: readonly Page[];
  spread: number;
  width: number;
  onChoose: (spread: number) => void;
}

const PAGE_WIDTH = 48;
const STEP = 2 * PAGE_WIDTH + space.lg;

/** Every spread in a row, with the open one in the middle. */
export function SpreadStrip({ pages, spread, width, onChoose }: SpreadStripProps) {
  const styles = useStyles();
  const today = useToday();
  const list = useRef<FlatList<number>>(null);
  const count = Math.ceil(pages.length / 2);
  const spreads = useMemo(() => Array.from({ length: count }, (_, at) => at), [count]);
  const inView = Math.ceil(width / STEP);
  const centred = Math.max(0, Math.min(spread, count - 1));
  const [startAt] = useState(Math.max(0, centred - Math.floor(inView / 2)));

  const lastCentred = useRef(centred);
  // The editor turns pages while this screen is covered, when a browser cannot scroll it.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    const animated = Math.abs(centred - lastCentred.current) === 1;
    lastCentred.current = centred;
    list.current?.scrollToOffset({ offset: Math.max(0, (centred + 0.5) * STEP - width / 2), animated });
  }, [centred, width, isFocused]);

  return (
    <FlatList
      ref={list}
      horizontal
      data={spreads}
      initialScrollIndex={Math.min(startAt, count - 1)}
      initialNumToRender={inView + 1}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      getItemLayout={(_, index) => ({ index, length: STEP, offset: index * STEP })}
      keyExtractor={String}
      renderItem={({ item }) => {
        const pair = pages.slice(2 * item, 2 * item + 2);
        const numbers = pair.map((_, at) => 2 * item + at + 1).join('–');
        const date = pair.find((page) => page.date)?.date;
        const caption = date ? formatBriefly(date, today) : numbers;
        return (
          <Touchable aria-label={`Turn to ${caption}`} style={styles.item} onPress={() => onChoose(item)}>
            <View style={[styles.pair, item === spread && styles.open]}>
              {pair.map((page) => (
                <PageThumbnail key={page.id} holder={page} width={PAGE_WIDTH} style={styles.page} />
              ))}
            </View>
            <Text variant="caption" colour={item === spread ? 'primaryStrong' : 'secondaryText'} tabular>
              {caption}
            </Text>
          </Touchable>
        );
      }}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  content: { flexGrow: 1, justifyContent: 'center', paddingBottom: space.sm },
  item: { width: STEP, alignItems: 'center', gap: 2 },
  pair: {
    flexDirection: 'row',
    gap: 1,
    padding: 2,
    borderWidth: 2,
    borderRadius: radius.input,
    borderColor: palette.screen,
  },
  open: { borderColor: palette.primary },
  page: { borderRadius: 2, boxShadow: shadow.paper },
}));
