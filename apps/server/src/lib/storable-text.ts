/** PostgreSQL's `text` refuses a NUL, which arrives now and then in pasted words. */
export const storableText = (text: string): string => text.replaceAll('\0', '');
