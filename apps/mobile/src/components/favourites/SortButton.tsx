import type { LibraryOrder } from '@junk-journal/rules';
import { useState } from 'react';
import { Icon, IconButton, Menu, type Option } from '@/components/ui';
import { setLibraryOrder, useLibraryOrder } from '@/stores/library';

const ORDERS: Option<LibraryOrder>[] = [
  { value: 'recent', label: 'Recent', icon: 'time-outline' },
  { value: 'most-used', label: 'Most used', icon: 'star-outline' },
  { value: 'name', label: 'Name', icon: 'text-outline' },
];

export function SortButton() {
  const order = useLibraryOrder();
  const [isOpen, setIsOpen] = useState(false);
  const items = ORDERS.map(({ value, ...row }) => ({
    ...row,
    trailing: value === order && <Icon name="checkmark" colour="primaryStrong" />,
    onPress: () => setLibraryOrder(value),
  }));
  return (
    <>
      <IconButton
        icon="swap-vertical"
        label={`Sort: ${ORDERS.find(({ value }) => value === order)?.label}`}
        onPress={() => setIsOpen(true)}
      />
      <Menu visible={isOpen} title="Sort by" items={items} onClose={() => setIsOpen(false)} />
    </>
  );
}
