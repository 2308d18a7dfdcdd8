import { onlineManager, focusManager } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { addNetworkStateListener } from 'expo-network';
import { readdirSync, readFileSync } from 'node:fs';
import { createRef } from 'react';
import { Appearance, AppState, BackHandler } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { takeBackKey } from './back-key';
import { haptics } from './haptics';
import { outOfReach } from './out-of-reach';
import { refetchOnReturn } from './query-client';
import { setSvgMatrix } from './svg-props';
import { setSystemScheme } from './system-scheme';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

// The compiler sees only the phone's file, so nothing else would notice.
it('gives each browser twin the exports of the phone’s adapter', () => {
  const exportsOf = (file) =>
    Array.from(
      readFileSync(`src/${file}`, 'utf8').matchAll(/^export (?:const|function|async function) (\w+)/gm),
      ([, name]) => name,
    );
  // A file for browsers alone is nobody's twin, and a phone's bundle fails if it asks for one.
  const files = readdirSync('src/lib');
  const twins = files.filter((file) => file.includes('.web.') && files.includes(file.replace('.web', '')));
  expect(twins.length).toBeGreaterThan(20);
  for (const twin of twins) {
    const wanted = exportsOf(`lib/${twin.replace('.web', '')}`);
    expect([twin, exportsOf(`lib/${twin}`)]).toEqual([twin, expect.arrayContaining(wanted)]);
  }
});

it('keeps the back button from the navigator until it is given back', () => {
  const [onBack, remove] = [jest.fn(), jest.fn()];
  const listen = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
  const giveBack = takeBackKey(onBack);
  expect(listen.mock.calls[0][1]()).toBe(true);
  expect(onBack).toHaveBeenCalledTimes(1);
  giveBack();
  expect(remove).toHaveBeenCalled();
});

it('keeps fingers from a covered view, which stays the same native view', () => {
  expect(outOfReach(true)).toEqual({ 'aria-hidden': true, pointerEvents: 'none', collapsable: false });
  expect(outOfReach(false)).toEqual({ 'aria-hidden': false, pointerEvents: 'auto', collapsable: false });
});

it('sends a native SVG group a matrix and nothing else', async () => {
  const group = createRef();
  await render(
    <Svg>
      <G ref={group} />
    </Svg>,
  );
  const send = jest.fn();
  group.current.root = { setNativeProps: send };
  setSvgMatrix(group.current, [2, 0, 0, 2, 10, 20]);
  expect(send.mock.calls).toEqual([[{ matrix: [2, 0, 0, 2, 10, 20] }]]);
});

it('tells the queries when the connection and the user come back', () => {
  const listen = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove() {} });
  const stop = refetchOnReturn();
  for (const isBack of [false, true]) {
    addNetworkStateListener.mock.lastCall[0]({ isConnected: isBack });
    listen.mock.lastCall[1](isBack ? 'active' : 'background');
    expect([onlineManager.isOnline(), focusManager.isFocused()]).toEqual([isBack, isBack]);
  }
  stop();
});

it('hands the chosen appearance to the system, and takes it back', () => {
  const set = jest.spyOn(Appearance, 'setColorScheme');
  ['dark', 'system'].forEach((choice) => setSystemScheme(choice));
  expect(set.mock.calls).toEqual([['dark'], ['unspecified']]);
});

it('ticks, lifts and cheers', () => {
  Object.values(haptics).forEach((feel) => feel());
  expect(Haptics.selectionAsync).toHaveBeenCalled();
  expect(Haptics.impactAsync).toHaveBeenCalledWith('medium');
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});
