import { MILESTONES, nextMilestone, type Streak } from '@junk-journal/rules';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, Text, Touchable } from '@/components/ui';
import { counted } from '@/lib/counted';
import { radius, space, themedStyles } from '@/theme';
import { MilestoneDialog } from './MilestoneDialog';
import { Rosette } from './Rosette';

interface MilestoneShelfProps {
  streak: Streak;
}

export function MilestoneShelf({ streak: { current, best } }: MilestoneShelfProps) {
  const styles = useStyles();
  const [shown, setShown] = useState<number>();
  const next = nextMilestone(best);
  return (
    <Card>
      <Text role="heading" variant="strong">
        Milestones
      </Text>
      <View style={styles.badges}>
        {MILESTONES.map((days) => (
          <Touchable
            key={days}
            aria-label={`${days}-day milestone, ${days <= best ? 'earned' : 'not yet earned'}`}
            style={styles.badge}
            onPress={() => setShown(days)}
          >
            <Rosette days={days} size={68} earned={days <= best} />
            <Text
              variant={days <= best ? 'label' : 'small'}
              colour={days <= best ? 'text' : 'secondaryText'}
              centred
            >
              {counted(days, 'day')}
            </Text>
          </Touchable>
        ))}
      </View>
      {next && (
        <View aria-hidden style={styles.track}>
          <View style={[styles.progress, { width: `${(100 * current) / next}%` }]} />
        </View>
      )}
      <Text variant="small" colour="secondaryText" centred>
        {next ? `${counted(next - current, 'day')} to your ${next}-day rosette` : 'Every rosette is yours.'}
      </Text>
      {shown && (
        <MilestoneDialog
          days={shown}
          occasion={shown <= best ? 'earned' : 'ahead'}
          onClose={() => setShown(undefined)}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  badge: { width: '33.3%', alignItems: 'center', gap: space.xs },
  track: { height: 6, marginTop: space.xs, borderRadius: radius.round, backgroundColor: palette.border },
  progress: { height: '100%', borderRadius: radius.round, backgroundColor: palette.accent },
}));
