const asPercent = (fraction: number): string => `${Math.round(fraction * 100)}%`;

/** How each number among the settings is stepped through and shown. */
export const STEPS = {
  fontScale: { min: 0.8, max: 1.6, step: 0.1, format: asPercent },
  speechRate: { min: 0.6, max: 1.15, step: 0.05, format: asPercent },
  volumeCap: { min: 0, max: 100, step: 10, format: (cap: number): string => `${cap}%` },
};
