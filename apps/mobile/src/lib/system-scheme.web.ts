/** A browser's own parts follow the browser. */
export const setSystemScheme: (choice: 'system' | 'light' | 'dark') => void = () => undefined;
