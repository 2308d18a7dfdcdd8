import { anniversariesOf } from '@junk-journal/rules';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PageThumbnail } from '@/components/page-view';
import { Card, Text, Touchable } from '@/components/ui';
import { formatDate } from '@/lib/locale';
import { openPage } from '@/lib/navigation';
import { radius, shadow, space } from '@/theme';
import type { Days } from './use-days';

interface OnThisDayProps {
  days: Days;
}

const PAGE_WIDTH = 112;

function agoLabel(monthsAgo: number): string {
  if (monthsAgo === 1) return 'A month ago';
  return monthsAgo === 12 ? 'A year ago' : `${monthsAgo / 12} years ago`;
}

export function OnThisDay({ days }: OnThisDayProps) {
  const memories = anniversariesOf(days.today).flatMap((anniversary) => {
    const page = days.pages.get(anniversary.date);
    return page?.contentCount ? [{ ...anniversary, page }] : [];
  });
  if (memories.length === 0) return null;
  return (
    <Card flush>
      <Text role="heading" variant="strong" style={styles.heading}>
        On this day
      </Text>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.row}>
        {memories.map(({ date, monthsAgo, page }) => (
          <Touchable key={date} style={styles.memory} onPress={() => openPage(page.id)}>
            <PageThumbnail holder={page} width={PAGE_WIDTH} style={styles.page} />
            <View>
              <Text variant="label">{agoLabel(monthsAgo)}</Text>
              <Text variant="caption" colour="secondaryText">
                {formatDate(date, 'short-date')}
              </Text>
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.lg },
  row: { gap: space.lg, padding: space.lg, paddingTop: space.md },
  memory: { gap: space.sm },
  page: { borderRadius: radius.page, boxShadow: shadow.page },
});
