import { bytesToHex } from '@noble/hashes/utils.js';
import { z } from 'zod';

import type { Device, Secrets } from '@/services/device/Device';
import * as field from '@/services/records/fields';
import { decode, encode, type SavedRecord } from '@/services/records/SavedRecord';
import { RecordUnavailable } from '@/services/records/troubles';
import type { ParentSecurity } from '@/types/family';

import { markSetUp } from './setUpMarker';

export const PIN_LENGTH = { min: 4, max: 6 };
export const PIN_TRIES = 5;
export const LOCKOUT_MS = 60_000;

type Vault = Pick<Device, 'secrets' | 'hashing' | 'files'>;

const securityRecord: SavedRecord<ParentSecurity | null> = {
  key: 'parent-security',
  schema: z.object({
    scheme: z.literal('sha256'),
    pinHash: field.text,
    pinSalt: field.text,
    biometricEnabled: z.boolean(),
    failedAttempts: z.int().min(0),
    lockedUntil: field.moment.nullable(),
  }),
  empty: null,
};

const unsavedTries = new WeakMap<Secrets, ParentSecurity>();

async function store({ secrets }: Vault, security: ParentSecurity): Promise<void> {
  await secrets.set(securityRecord.key, encode(securityRecord, security));
  unsavedTries.delete(secrets);
}

/**
 * Saves the count of tries, or failing that keeps it in memory. A full disk must neither allow
 * endless guesses nor keep a parent from the screens where they can free some room.
 */
async function storeTries(vault: Vault, security: ParentSecurity): Promise<ParentSecurity> {
  await store(vault, security).catch(() => unsavedTries.set(vault.secrets, security));
  return security;
}

async function load({ secrets }: Vault): Promise<ParentSecurity | null> {
  const text = await secrets.get(securityRecord.key);
  if (text === null) return null;
  const saved = decode(securityRecord, text);
  if (saved.state === 'newer') throw new RecordUnavailable('newer');
  return saved.state === 'good' ? saved.data : null;
}

const lockoutFromNow = (): string => new Date(Date.now() + LOCKOUT_MS).toISOString();

export function lockoutLeftMs({ lockedUntil }: ParentSecurity, now: number): number {
  return lockedUntil ? Math.max(0, Date.parse(lockedUntil) - now) : 0;
}

/** Null means that the device has lost the secret. A rejection means "try again", not "no PIN". */
export async function readSecurity(vault: Vault): Promise<ParentSecurity | null> {
  const security = unsavedTries.get(vault.secrets) ?? (await load(vault));
  // A clock that was put back must not stretch a lockout.
  return security && lockoutLeftMs(security, Date.now()) > LOCKOUT_MS
    ? storeTries(vault, { ...security, lockedUntil: lockoutFromNow() })
    : security;
}

export async function setPin(vault: Vault, pin: string, biometricEnabled = false): Promise<void> {
  const pinSalt = bytesToHex(await vault.hashing.randomBytes(16));
  await store(vault, {
    scheme: 'sha256',
    pinHash: await vault.hashing.sha256(pinSalt + pin),
    pinSalt,
    biometricEnabled,
    failedAttempts: 0,
    lockedUntil: null,
  });
  await markSetUp(vault.files);
}

export async function setBiometricUnlock(vault: Vault, biometricEnabled: boolean): Promise<void> {
  const security = await readSecurity(vault);
  if (security) await store(vault, { ...security, biometricEnabled });
}

/** Checks a PIN and counts a wrong one. The count is saved before the answer is given. */
export async function tryPin(
  vault: Vault,
  pin: string,
): Promise<{ passed: boolean; security: ParentSecurity | null }> {
  const security = await readSecurity(vault);
  if (!security || lockoutLeftMs(security, Date.now()) > 0) return { passed: false, security };

  const cleared = { ...security, failedAttempts: 0, lockedUntil: null };
  if ((await vault.hashing.sha256(security.pinSalt + pin)) === security.pinHash) {
    if (security.failedAttempts > 0 || security.lockedUntil) await storeTries(vault, cleared);
    return { passed: true, security: cleared };
  }

  const failedAttempts = security.failedAttempts + 1;
  const next =
    failedAttempts < PIN_TRIES
      ? { ...cleared, failedAttempts }
      : { ...cleared, lockedUntil: lockoutFromNow() };
  return { passed: false, security: await storeTries(vault, next) };
}
