const ENCRYPTED = /^https:\/\//i;
const LOOPBACK = /^http:\/\/(localhost|127(\.\d{1,3}){3}|\[::1\])(:\d+)?(\/|$)/i;

/** Why a release build will not talk to this server, if it will not. */
export function addressProblem(address: string): string | undefined {
  if (!address) return 'This build has no server address. Build it with EXPO_PUBLIC_SERVER_URL set.';
  if (ENCRYPTED.test(address) || LOOPBACK.test(address)) return undefined;
  return `${address} is not encrypted, so your journals will not be sent there. Use an https:// address.`;
}
