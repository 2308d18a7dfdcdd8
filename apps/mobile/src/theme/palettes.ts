const light = {
  screen: '#f8fafc',
  card: '#ffffff',
  /** Wells, tracks and the desk that a page lies on. */
  sunken: '#eef2f6',
  border: '#e2e8f0',
  /** The outline of a control, strong enough to be seen. */
  outline: '#8593a8',
  text: '#1e293b',
  secondaryText: '#5b6b82',
  /** Marks and fills that carry no text. */
  primary: '#10b981',
  primaryStrong: '#047857',
  primaryTint: '#d1fae5',
  onPrimary: '#ffffff',
  accent: '#f43f5e',
  accentStrong: '#be123c',
  accentTint: '#ffe4e6',
  premium: '#f59e0b',
  premiumStrong: '#92400e',
  premiumTint: '#fef3c7',
  error: '#b91c1c',
  errorTint: '#fee2e2',
  inverse: '#1e293b',
  onInverse: '#f8fafc',
  scrim: '#0f172a73',
} as const;

export type ColourName = keyof typeof light;
export type Palette = Record<ColourName, string>;

const dark: Palette = {
  screen: '#0f172a',
  card: '#1e293b',
  sunken: '#162033',
  border: '#334155',
  outline: '#64748b',
  text: '#f1f5f9',
  secondaryText: '#94a3b8',
  primary: '#34d399',
  primaryStrong: '#34d399',
  primaryTint: '#064e3b',
  onPrimary: '#052e22',
  accent: '#fb7185',
  accentStrong: '#fda4af',
  accentTint: '#4c1526',
  premium: '#f59e0b',
  premiumStrong: '#fcd34d',
  premiumTint: '#45300b',
  error: '#fca5a5',
  errorTint: '#4c1414',
  inverse: '#f1f5f9',
  onInverse: '#0f172a',
  scrim: '#020617a6',
};

export const palettes: Record<'light' | 'dark', Palette> = { light, dark };

/** For what is drawn over paper or a cover, which dark mode never changes. */
export const onPaper = { ...light, white: '#ffffff', clear: '#00000000' } as const;
