export interface OtherTabs {
  announce(): void;
  close(): void;
}

/** A phone runs one copy of the app, so there is nobody to tell or hear from. */
export const joinOtherTabs: (channel: string, onAnnounced: () => void) => OtherTabs = () => ({
  announce: () => undefined,
  close: () => undefined,
});
