import { ScrollView, View } from 'react-native';
import { TODAYS_PAGE } from '@/components/assets/destinations';
import { elementsOf, insertableAsset } from '@/components/assets/insertable';
import { Button, notifyError, Overlay, Text } from '@/components/ui';
import { radius, shadow, space, themedStyles } from '@/theme';
import { Fanfare } from './Fanfare';
import { Rosette, rosetteFor } from './Rosette';

interface MilestoneDialogProps {
  days: number;
  occasion: keyof typeof OCCASIONS;
  onClose: () => void;
}

const OCCASIONS = {
  reached: {
    message: 'This rosette is yours for good. You will find it among your stickers.',
    close: 'Lovely',
  },
  earned: { message: 'You earned this rosette, and it stays among your stickers.', close: 'Close' },
  ahead: {
    message: 'Open your journal on this many days running, and its rosette sticker is yours.',
    close: 'Close',
  },
};

export function MilestoneDialog({ days, occasion, onClose }: MilestoneDialogProps) {
  const styles = useStyles();
  const { message, close } = OCCASIONS[occasion];
  const title = `${days} days in a row`;
  const sticker = occasion === 'ahead' ? undefined : rosetteFor(days);
  const rosette = <Rosette days={days} size={168} earned={occasion !== 'ahead'} />;
  return (
    <Overlay place="centre" onDismiss={onClose}>
      <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.stage}>{occasion === 'reached' ? <Fanfare>{rosette}</Fanfare> : rosette}</View>
          <Text role="heading" variant="title" centred>
            {title}
          </Text>
          <Text colour="secondaryText" centred style={styles.message}>
            {message}
          </Text>
          {sticker && (
            <Button
              label="Stick it on today’s page"
              onPress={() => {
                onClose();
                elementsOf(insertableAsset(sticker))
                  .then((layout) => TODAYS_PAGE.place([layout]))
                  .catch(notifyError);
              }}
            />
          )}
          <Button label={close} variant="plain" onPress={onClose} />
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((palette) => ({
  dialog: {
    width: '88%',
    maxWidth: 360,
    maxHeight: '92%',
    overflow: 'hidden',
    borderRadius: radius.dialog,
    backgroundColor: palette.card,
    boxShadow: shadow.lifted,
  },
  content: { padding: space.xl, paddingBottom: space.md, gap: space.sm },
  stage: { alignItems: 'center', paddingVertical: space.md },
  message: { marginBottom: space.md },
}));
