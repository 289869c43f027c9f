import type { AccountProfile } from '../types';

/** Returns whether the last known licence allows editing. Setting the device clock back cannot precede `serverTime`. */
export function isLicenceActive(profile: AccountProfile, deviceTimeMs: number): boolean {
  const nowMs = Math.max(deviceTimeMs, Date.parse(profile.serverTime));
  return !profile.isLicenceRefused && nowMs < Date.parse(profile.user.licenceValidUntil);
}

/** Returns the last licensed calendar day, as `YYYY-MM-DD`. The server counts licence days in UTC. */
export function getLastLicensedDate(licenceValidUntil: string): string {
  return new Date(Date.parse(licenceValidUntil) - 1).toISOString().slice(0, 'YYYY-MM-DD'.length);
}
