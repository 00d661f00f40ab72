/** The modified Fitzgerald key, by which speech therapists colour each kind of word. */
export const WORD_CLASSES = {
  people: { name: 'People', hue: 'Yellow', fill: '#FEF9C3', border: '#A16207' },
  actions: { name: 'Actions', hue: 'Green', fill: '#DCFCE7', border: '#15803D' },
  describing: { name: 'Describing words', hue: 'Blue', fill: '#DBEAFE', border: '#1D4ED8' },
  things: { name: 'Things', hue: 'Orange', fill: '#FFEDD5', border: '#C2410C' },
  social: { name: 'Social words', hue: 'Pink', fill: '#FCE7F3', border: '#BE185D' },
  negation: { name: 'No and stop', hue: 'Red', fill: '#FECACA', border: '#B91C1C' },
  questions: { name: 'Questions', hue: 'Purple', fill: '#EDE9FE', border: '#6D28D9' },
  other: { name: 'Little words', hue: 'White', fill: '#FFFFFF', border: '#64748B' },
} as const;

export type WordClass = keyof typeof WORD_CLASSES;
