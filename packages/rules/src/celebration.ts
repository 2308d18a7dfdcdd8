import type { Preferences } from '@junk-journal/records';
import { changing, type Edit } from './edit';

/** What to save, and the milestone to celebrate, if this device is the one to do so. */
export interface CelebrationTurn {
  edits: Edit[];
  days?: number;
}

/** Lets the account's other devices know of this one. Safe to repeat. */
export function introducingDevice(preferences: Preferences, deviceId: string): Edit[] {
  const { devices = [] } = preferences;
  if (devices.length >= 2 || devices.includes(deviceId)) return [];
  return [changing('preferences', preferences, { devices: [...devices, deviceId] })];
}

export const milestonesDue = ({ celebrated }: Preferences, reached: readonly number[]): number[] =>
  reached.filter((days) => !celebrated.includes(String(days)));

/**
 * An account's only device celebrates at once, offline too. One of several makes a claim, and celebrates if the
 * server got its claim first. `isConfirmed` says that the preferences hold nothing that the server lacks.
 */
export function celebrationTurn(
  preferences: Preferences,
  reached: readonly number[],
  { deviceId, isConfirmed }: { deviceId: string; isConfirmed: boolean },
): CelebrationTurn {
  const { celebrated, devices = [], claims = [] } = preferences;
  const due = milestonesDue(preferences, reached);
  const days = due.at(-1);
  if (days === undefined) return { edits: [] };

  const ownClaim = `${days}:${deviceId}`;
  const firstClaim = claims.find((claim) => claim.startsWith(`${days}:`));
  if (devices.every((id) => id === deviceId) || (firstClaim === ownClaim && isConfirmed)) {
    const noted = { celebrated: [...celebrated, ...due.map(String)] };
    return { edits: [changing('preferences', preferences, noted)], days };
  }
  return {
    edits: firstClaim ? [] : [changing('preferences', preferences, { claims: [...claims, ownClaim] })],
  };
}
