export const FAMILY_NAMES = ['demo', 'premium', 'large'] as const;

export type FamilyName = (typeof FAMILY_NAMES)[number];

/** The families that have used the app for a while. */
export type LivedIn = Exclude<FamilyName, 'demo'>;

export const FAMILY_PIN = '1234';
