import { dayPageId } from '@junk-journal/rules';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Icon, IconButton, Text } from '@/components/ui';
import { formatDate } from '@/lib/locale';
import { accountId } from '@/stores/account';
import { ensureDayPage, useToday } from '@/stores/today';
import { radius, shadow, space, themedStyles } from '@/theme';

interface NewDayOfferProps {
  /** The page being edited. */
  pageId: string;
}

/** Offers the new day's page when the date changes under the editor. It floats, so that the page does not move. */
export function NewDayOffer({ pageId }: NewDayOfferProps) {
  const styles = useStyles();
  const today = useToday();
  const [knownDay, setKnownDay] = useState(today);
  if (today === knownDay || pageId === dayPageId(accountId(), today)) return null;

  function openToday() {
    setKnownDay(today);
    router.replace({ pathname: '/page/[id]', params: { id: ensureDayPage(today) } });
  }

  return (
    <View role="status" style={styles.offer}>
      <Icon name="sunny-outline" colour="premiumStrong" />
      <Text variant="label" style={styles.words}>
        It is {formatDate(today, 'weekday')} now
      </Text>
      <Button label="Open today" variant="plain" compact onPress={openToday} />
      <IconButton
        icon="close"
        label="Stay on this page"
        colour="secondaryText"
        onPress={() => setKnownDay(today)}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  offer: {
    position: 'absolute',
    top: space.sm,
    zIndex: 1,
    alignSelf: 'center',
    width: '94%',
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radius.card,
    backgroundColor: palette.card,
    boxShadow: shadow.page,
  },
  words: { flex: 1, marginLeft: space.sm },
}));
