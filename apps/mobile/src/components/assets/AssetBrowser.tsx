import { Sheet } from '@/components/ui';
import type { BrowserTab } from '@/stores/asset-browser';
import { BrowserTabs } from './BrowserTabs';

interface AssetBrowserProps {
  visible: boolean;
  initialTab?: BrowserTab;
  onClose: () => void;
}

/** Adds to the page that is open in the editor, and closes once it has. */
export function AssetBrowser({ visible, initialTab = 'stickers', onClose }: AssetBrowserProps) {
  return (
    <Sheet tall visible={visible} title="Add to the page" onClose={onClose}>
      <BrowserTabs initialTab={initialTab} onInserted={onClose} />
    </Sheet>
  );
}
