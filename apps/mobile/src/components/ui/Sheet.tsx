import { Overlay } from './Overlay';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface SheetProps extends SheetPanelProps {
  visible?: boolean;
  clear?: boolean;
}

/** A bottom sheet. Its children are mounted only while it is visible. */
export function Sheet({ visible = true, clear, ...panel }: SheetProps) {
  if (!visible) return null;
  return (
    <Overlay place="bottom" clear={clear} onDismiss={panel.onClose}>
      <SheetPanel {...panel} />
    </Overlay>
  );
}
