import { BackHandler } from 'react-native';

/** Takes Android's back button (Escape or Back in a browser) until the returned function is called. The latest taker wins. */
export function takeBackKey(onBack: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
