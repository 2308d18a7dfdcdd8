import { View } from 'react-native';
import { radius, space, themedStyles } from '@/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.badge}>
        <Icon name={icon} size={30} colour="primaryStrong" />
      </View>
      <Text role="heading" variant="heading" centred>
        {title}
      </Text>
      {message && (
        <Text colour="secondaryText" centred style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl, gap: space.sm },
  badge: {
    width: 64,
    height: 64,
    marginBottom: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.primaryTint,
  },
  message: { maxWidth: 340 },
  action: { marginTop: space.md },
}));
