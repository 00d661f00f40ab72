import type { Measure } from '@/types/tracker';

/** Each measure keeps one hue everywhere. `strong` is for marks, and never for text. */
export const MEASURE_COLORS: Record<Measure, { strong: string; soft: string; pale: string }> = {
  mood: { strong: '#D97706', soft: '#FCD34D', pale: '#FEF3C7' },
  energy: { strong: '#059669', soft: '#6EE7B7', pale: '#D1FAE5' },
  stress: { strong: '#D4568F', soft: '#F9A8D4', pale: '#FCE7F3' },
  sleepHours: { strong: '#6366F1', soft: '#A5B4FC', pale: '#E0E7FF' },
};
