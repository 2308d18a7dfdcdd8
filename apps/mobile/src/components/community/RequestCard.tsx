import type { FeatureRequest, RequestStatus } from '@junk-journal/records';
import { View } from 'react-native';
import { Card, Icon, Text, Touchable } from '@/components/ui';
import { radius, space, themedStyles, type ColourName } from '@/theme';
import { useVoteToggle } from './use-requests';

interface RequestCardProps {
  request: FeatureRequest;
}

const STATUSES: Record<RequestStatus, { label: string; colour: ColourName }> = {
  open: { label: 'Open', colour: 'secondaryText' },
  planned: { label: 'Planned', colour: 'premiumStrong' },
  done: { label: 'Done', colour: 'primaryStrong' },
  declined: { label: 'Declined', colour: 'accentStrong' },
};

export function RequestCard({ request }: RequestCardProps) {
  const styles = useStyles();
  const { mutate, isPending } = useVoteToggle();
  const { title, body, voted, voteCount, status } = request;
  const colour = voted ? 'primaryStrong' : 'secondaryText';
  return (
    <Card testID="feature-request" style={styles.card}>
      <Touchable
        role="switch"
        aria-checked={voted}
        aria-label={`Vote for ${title}, ${voteCount} so far`}
        disabled={isPending}
        style={[styles.vote, voted && styles.voted]}
        onPress={() => mutate(request)}
      >
        <Icon name="caret-up" size={18} colour={colour} />
        <Text variant="strong" colour={colour} tabular testID="vote-count">
          {voteCount}
        </Text>
      </Touchable>
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {body !== '' && (
          <Text variant="small" colour="secondaryText">
            {body}
          </Text>
        )}
        <Text variant="label" colour={STATUSES[status].colour}>
          {STATUSES[status].label}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { flexDirection: 'row', alignItems: 'flex-start', marginBottom: space.md },
  vote: {
    minWidth: 48,
    padding: space.sm,
    alignItems: 'center',
    borderRadius: radius.input,
    backgroundColor: palette.sunken,
  },
  voted: { backgroundColor: palette.primaryTint },
  words: { flex: 1, gap: space.xs },
}));
