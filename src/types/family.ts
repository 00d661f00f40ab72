export interface ChildProfile {
  id: string;
  name: string;
  photoPath: string | null;
  createdAt: string;
}

export interface ParentSecurity {
  scheme: 'sha256';
  pinHash: string;
  pinSalt: string;
  biometricEnabled: boolean;
  failedAttempts: number;
  lockedUntil: string | null;
}

export interface Entitlement {
  isPremium: boolean;
  productId: string | null;
  expiresAt: string | null;
  lastCheckedAt: string;
}

export type FontChoice = 'lexend' | 'atkinson' | 'andika' | 'system';

export interface TouchAids {
  /** How long a tile must be held before it speaks. 0 is off. */
  holdMs: number;
  /** How long a tile ignores further taps after one. 0 is off. */
  ignoreRepeatsMs: number;
  selectOnTouch: boolean;
}

export interface Settings extends TouchAids {
  fontFamily: FontChoice;
  fontScale: number;
  highContrast: boolean;
  volumeCap: number;
  voiceMode: 'tts' | 'recorded';
  speechRate: number;
  /** Null leaves the choice of voice to the app. */
  voiceId: string | null;
  diagnosticsOptIn: boolean;
  routineView: 'list' | 'firstThen';
  breathingCycles: number;
  breathingVoice: boolean;
  breathingHaptic: boolean;
}

/** A half-filled form, with the stack of screens that led to it. */
export interface Draft {
  routes: { name: string; params?: object }[];
  values: Record<string, unknown>;
}
