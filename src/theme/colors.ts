export const CALM_PALETTE = {
  ground: '#F0F7FF',
  card: '#FFFFFF',
  tint: '#DBEAFE',
  text: '#1E293B',
  quiet: '#475569',
  primary: '#1D4ED8',
  onPrimary: '#FFFFFF',
  done: '#15803D',
  doneTint: '#F0FDF4',
  danger: '#B91C1C',
  dangerTint: '#FEF2F2',
  noticeTint: '#FEF9C3',
  /** The edge of a card. */
  line: '#D3E3F8',
  /** The edge of a control, which must stand out at 3:1. */
  outline: '#64748B',
  gap: '#E6F0FD',
  scrim: 'rgba(15, 23, 42, 0.6)',
  talk: '#FEF3C7',
  routine: '#D1FAE5',
  calm: '#EDE9FE',
};

export type Palette = typeof CALM_PALETTE;

/** Every text colour here reaches 7:1 on every ground here. */
export const STRONG_PALETTE: Palette = {
  ...CALM_PALETTE,
  ground: '#FFFFFF',
  text: '#000000',
  quiet: '#1E293B',
  primary: '#1E3A8A',
  done: '#14532D',
  danger: '#7F1D1D',
  line: '#000000',
  outline: '#000000',
  gap: '#F1F5F9',
  scrim: 'rgba(0, 0, 0, 0.8)',
};
