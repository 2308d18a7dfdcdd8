import { PAGE_SIZE } from '@junk-journal/records';
import { dayPageId, DEFAULT_PAPER, type Streak } from '@junk-journal/rules';
import { useWindowDimensions, View } from 'react-native';
import { PageThumbnail, Paper } from '@/components/page-view';
import { Icon, Text, Touchable } from '@/components/ui';
import { openPage } from '@/lib/navigation';
import { accountId, useJournals } from '@/stores/account';
import { ensureDayPage } from '@/stores/today';
import { radius, shadow, space, themedStyles, TOUCH_TARGET } from '@/theme';
import { encouragement } from './encouragement';
import type { Days } from './use-days';

interface TodayCardProps {
  days: Days;
  streak: Streak;
  width: number;
}

const INVITATIONS = {
  blank: { label: 'Start today’s page', icon: 'create-outline' },
  filled: { label: 'Open today’s page', icon: 'create-outline' },
  deleted: { label: 'Bring back today’s page', icon: 'arrow-undo-outline' },
} as const;

/** Of the window's height, so that the whole page and its button show without scrolling. */
const TALLEST_SHARE = 0.47;
const NARROWEST_PAGE = 160;

export function TodayCard({ days, streak, width }: TodayCardProps) {
  const styles = useStyles();
  const page = useJournals(({ tables }) => tables.page.get(dayPageId(accountId(), days.today)));
  const { label, icon } = INVITATIONS[page?.deletedAt ? 'deleted' : page?.contentCount ? 'filled' : 'blank'];
  const fitting = (useWindowDimensions().height * TALLEST_SHARE * PAGE_SIZE.width) / PAGE_SIZE.height;
  const pageWidth = Math.round(Math.min(width - 2 * space.xl, Math.max(fitting, NARROWEST_PAGE)));

  return (
    <View style={styles.desk}>
      <Touchable
        testID="today-page"
        aria-label={label}
        style={styles.target}
        onPress={() => openPage(ensureDayPage(days.today))}
      >
        <View style={styles.sheet}>
          {page && !page.deletedAt ? (
            <PageThumbnail holder={page} width={pageWidth} style={styles.paper} />
          ) : (
            <View style={[styles.paper, styles.absent]}>
              <Paper background={DEFAULT_PAPER} width={pageWidth} />
            </View>
          )}
          <View style={styles.tape} />
        </View>
        <View style={styles.invitation}>
          <Icon name={icon} size={18} colour="onPrimary" />
          <Text variant="strong" colour="onPrimary" centred style={styles.label}>
            {label}
          </Text>
        </View>
      </Touchable>
      <Text variant="small" colour="secondaryText" centred>
        {page?.deletedAt ? 'It is in Recently deleted. Today still counts.' : encouragement(streak)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  desk: {
    gap: space.sm,
    padding: space.md,
    paddingTop: space.xl,
    borderRadius: radius.card,
    backgroundColor: palette.sunken,
  },
  target: { alignItems: 'center' },
  sheet: {
    borderRadius: radius.page,
    // The ring sets dark paper off from a dark desk.
    boxShadow: `0 0 0 1px ${palette.border}, ${shadow.page}`,
    transform: [{ rotate: '-1deg' }],
  },
  paper: { borderRadius: radius.page, overflow: 'hidden' },
  absent: { opacity: 0.35 },
  tape: {
    position: 'absolute',
    top: -11,
    alignSelf: 'center',
    width: 84,
    height: 22,
    opacity: 0.5,
    backgroundColor: palette.accent,
    transform: [{ rotate: '3deg' }],
  },
  invitation: {
    minHeight: TOUCH_TARGET,
    marginTop: -space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    backgroundColor: palette.primaryStrong,
    boxShadow: shadow.page,
  },
  label: { flexShrink: 1 },
}));
