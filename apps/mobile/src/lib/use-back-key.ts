import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { takeBackKey } from './back-key';

/** Takes the back button while the caller is mounted and its screen is in front. Gives that screen's path. */
export function useBackKey(onBack: () => void): string {
  const currentPath = usePathname();
  const [path] = useState(currentPath);
  const goBack = useEffectEvent(onBack);
  useEffect(() => (path === currentPath ? takeBackKey(() => goBack()) : undefined), [path, currentPath]);
  return path;
}
