import type { AccountProfile } from '../types';

/** Returns whether the last known licence allows editing. Setting the device clock back cannot precede `serverTime`. */
export function isLicenceActive(profile: AccountProfile, deviceTimeMs: number): boolean {
  const nowMs = Math.max(deviceTimeMs, Date.parse(profile.serverTime));
  return !profile.isLicenceRefused && nowMs < Date.parse(profile.user.licenceValidUntil);
}

/** Returns the last licensed day as `YYYY-MM-DD`. A licence ends late on that day in UTC too, whatever the device's zone. */
export function getLastLicensedDate(licenceValidUntil: string): string {
  return new Date(licenceValidUntil).toISOString().slice(0, 'YYYY-MM-DD'.length);
}
