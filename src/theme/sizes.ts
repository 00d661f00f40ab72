export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radius = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const target = { parent: 48, kid: 56, roomy: 72 } as const;

export const maxWidth = { dialog: 340, page: 640 } as const;

/** A window lower than this is a phone on its side, where parts spread out to save height. */
export const LOW_WINDOW = 480;

export const TEXT_SIZES = {
  caption: 12,
  small: 14,
  body: 16,
  large: 20,
  title: 24,
  heading: 32,
  hero: 48,
} as const;

export type TextSize = keyof typeof TEXT_SIZES;

/** How anything looks while it is pressed. */
export const pressedLook = { transform: [{ scale: 0.95 }] };
