import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { TOOL_HEIGHT, ToolButton, type ToolButtonProps } from '@/components/pickers/ToolButton';
import { preview } from '@/stores/editor';
import { radius, shadow, space, themedStyles } from '@/theme';
import { useRoomForRows } from '../dock-layout';
import { ScrollRow } from '@/components/pickers/ScrollRow';

/** A button that opens its control above the row, or else acts at once. */
export interface Property extends ToolButtonProps {
  control?: ReactElement;
}

export interface InspectorProps {
  label: string;
  properties: readonly (Property | false)[];
  /** More buttons beside the properties. */
  extras?: ReactNode;
  /** The bottom row. In a small window it shares one row with the properties. */
  base?: ReactNode;
  /** Never scrolls out of view. */
  pinned?: ReactNode;
  /** The property that starts open, where there is room. */
  opened?: string;
  /** Takes its rows even in a small window, since no part of the page need stay in reach. */
  mayCoverPage?: boolean;
}

export function Inspector({ label, properties, extras, base, pinned, opened, mayCoverPage }: InspectorProps) {
  const styles = useStyles();
  const hasRoom = useRoomForRows() || mayCoverPage;
  const [openLabel, setOpenLabel] = useState(hasRoom ? opened : undefined);
  const shown = properties.filter((property) => property !== false);
  const control = shown.find((property) => property.label === openLabel)?.control;
  // One control that starts open needs no button to choose it.
  const hasButtons = !(hasRoom && shown.length === 1 && control && opened);
  const isStacked = hasRoom && base !== undefined && shown.length > 0;

  // A control that is closed under the finger never settles.
  useEffect(() => () => preview(null), [openLabel]);

  const buttons = (
    <>
      {shown.map(({ control, ...button }) => {
        const isOpen = button.label === openLabel;
        const opener = {
          active: isOpen,
          'aria-expanded': isOpen,
          onPress: () => setOpenLabel(isOpen ? undefined : button.label),
        };
        return <ToolButton key={button.label} {...button} {...(control && opener)} />;
      })}
      {extras}
    </>
  );

  return (
    <View role="group" aria-label={label} style={styles.card}>
      {control && (
        <View key={openLabel} style={[styles.control, styles.ruled]}>
          {control}
        </View>
      )}
      {isStacked && hasButtons && (
        <View style={[styles.row, styles.ruled]}>
          <ScrollRow>{buttons}</ScrollRow>
        </View>
      )}
      <View style={styles.row}>
        <ScrollRow>
          {!isStacked && buttons}
          {base}
        </ScrollRow>
        {pinned && <View style={styles.pinned}>{pinned}</View>}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    width: '100%',
    maxWidth: 1040,
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    boxShadow: shadow.card,
    overflow: 'hidden',
  },
  control: { minHeight: TOOL_HEIGHT + space.xs, justifyContent: 'center', paddingHorizontal: space.md },
  row: { flexDirection: 'row', padding: 2 },
  ruled: { borderBottomWidth: 1, borderColor: palette.border },
  pinned: { borderLeftWidth: 1, borderColor: palette.border },
}));
