import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { useKeyboardHeight } from './keyboard-height';

jest.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: () => ({ bottom: 24 }) }));

const { moment, covered } = Platform.select({
  ios: { moment: 'Will', covered: 300 },
  android: { moment: 'Did', covered: 324 },
});

test('gives how much of the window the keyboard covers', async () => {
  const { result } = await renderHook(useKeyboardHeight);
  expect(result.current).toBe(0);
  await act(() => DeviceEventEmitter.emit(`keyboard${moment}Show`, { endCoordinates: { height: 300 } }));
  expect(result.current).toBe(covered);
  await act(() => DeviceEventEmitter.emit(`keyboard${moment}Hide`, {}));
  expect(result.current).toBe(0);
});
