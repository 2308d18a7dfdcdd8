/** What runs for as long as somebody is signed in, whichever screen shows. */
export function SignedInServices() {
  return null;
}
