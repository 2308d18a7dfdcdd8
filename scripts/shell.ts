import { execa } from 'execa';

/** Runs the workspace's own tools, showing their output, with telemetry and Expo's online checks off. */
export const shell = execa({
  preferLocal: true,
  stdio: 'inherit',
  reject: false,
  env: { TURBO_TELEMETRY_DISABLED: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
});
