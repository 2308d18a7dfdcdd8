import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Row, type RowProps } from './Row';
import { Sheet } from './Sheet';

export type MenuItem = RowProps & { onPress: () => void };

interface MenuProps {
  visible?: boolean;
  title: string;
  items: readonly (MenuItem | false)[];
  onClose: () => void;
}

/** A sheet of actions. Choosing one closes it first. */
export function Menu({ items, ...sheet }: MenuProps) {
  const choose = (item: MenuItem) => {
    sheet.onClose();
    item.onPress();
  };
  return (
    <Sheet {...sheet}>
      <View style={styles.rows}>
        {items.map((item) => item && <Row key={item.label} {...item} onPress={() => choose(item)} />)}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.lg } });
