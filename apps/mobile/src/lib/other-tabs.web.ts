import type { OtherTabs } from './other-tabs';

export function joinOtherTabs(name: string, onAnnounced: () => void): OtherTabs {
  const channel = new BroadcastChannel(name);
  channel.onmessage = onAnnounced;
  return {
    announce: () => channel.postMessage(null),
    // A save may still be finishing, and posting to a closed channel throws.
    close: () => void (channel.onmessage = null),
  };
}
