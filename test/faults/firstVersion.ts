// What the fixtures in test/fixtures/version-1 hold, with a value of its own in every field.
// They stand for families' real data: add a folder for a new version, and never write these again.

const at = (time: string) => `2027-03-01T${time}:00.000Z`;

export const PIN = '024680';

export const MEDIA = {
  'media/face.jpg': 'the child’s photo',
  'media/gran.jpg': 'a photo of Gran',
  'media/gran.m4a': 'Gran saying her name',
  'media/kite.svg':
    '<svg viewBox="0 0 9 9" xmlns="http://www.w3.org/2000/svg"><circle cx="4" cy="4" r="3"></circle></svg>',
  'media/bath.jpg': 'a photo of the bath',
  'media/bath.m4a': 'Dad saying bath time',
};

const tile = { spokenAs: null, audioPath: null, hidden: false, linkBoardId: null, isSample: false };

export const CONTENT = {
  profile: { id: 'child', name: 'Zoë 🦊', photoPath: 'media/face.jpg', createdAt: at('06:00') },
  settings: {
    fontFamily: 'andika',
    fontScale: 1.3,
    highContrast: true,
    volumeCap: 60,
    voiceMode: 'tts',
    speechRate: 0.75,
    voiceId: 'en-gb-a',
    diagnosticsOptIn: true,
    routineView: 'firstThen',
    breathingCycles: 7,
    breathingVoice: false,
    breathingHaptic: false,
    holdMs: 500,
    ignoreRepeatsMs: 2000,
    selectOnTouch: true,
  },
  boards: [
    {
      ...{ id: 'home', name: 'Everyday', position: 0, isSample: true, columns: 5, rows: 2 },
      ...{ imagePath: 'library/home-talk', inTabs: true, setId: null },
    },
    {
      ...{
        id: 'park',
        name: 'At the “big” park',
        position: 1,
        isSample: false,
        columns: 2,
        rows: 6,
      },
      ...{ imagePath: null, inTabs: false, setId: 'outings' },
    },
  ],
  'tiles.home': [
    {
      ...{ ...tile, id: 'want', boardId: 'home', label: 'want', position: 0, color: '#DCFCE7' },
      ...{ imagePath: 'library/want', isSample: true },
    },
    {
      ...{ ...tile, id: 'gran', boardId: 'home', label: 'Siobhán', position: 3, color: '#FEF9C3' },
      ...{ spokenAs: 'Shivawn', imagePath: 'media/gran.jpg', audioPath: 'media/gran.m4a' },
    },
    {
      ...{ ...tile, id: 'out', boardId: 'home', label: 'park', position: 7, color: '#FFEDD5' },
      ...{ imagePath: null, linkBoardId: 'park' },
    },
  ],
  'tiles.park': [
    {
      ...{ ...tile, id: 'kite', boardId: 'park', label: 'kite', position: 1199, color: '#ffffff' },
      ...{ imagePath: 'media/kite.svg', hidden: true },
    },
  ],
  routine: {
    categories: [{ id: 'evening', name: 'Evening', color: '#DBEAFE' }],
    steps: [
      {
        ...{ id: 'wake', categoryId: null, label: 'Wake up', position: 0, isSample: true },
        ...{ imagePath: 'library/wake-up', audioPath: null, time: null, minutes: null },
        ...{ weekdays: [0, 1, 2, 3, 4, 5, 6], skippedOn: null },
      },
      {
        ...{ id: 'bath', categoryId: 'evening', label: 'Bath', position: 1, isSample: false },
        ...{ imagePath: 'media/bath.jpg', audioPath: 'media/bath.m4a', time: '18:30', minutes: 15 },
        ...{ weekdays: [0, 3], skippedOn: '2027-03-03' },
      },
    ],
  },
  'ticks.2027-03': [{ id: 'tick', stepId: 'wake', date: '2027-03-01', completedAt: at('07:05') }],
  'check-ins.2027-02': [
    {
      ...{ id: 'full', date: '2027-02-28', mood: 4, energy: 2, stress: 5, sleepHours: 8.5 },
      ...{ tags: ['school', 'rain'], challenges: ['Hand dryer'], helps: ['Ear defenders'] },
      ...{ notes: 'Two lines,\nand a "quote".', createdAt: at('06:10'), updatedAt: at('06:20') },
    },
    {
      ...{ id: 'bare', date: '2027-02-01', mood: null, energy: null, stress: null },
      ...{ sleepHours: null, tags: ['quiet'], challenges: [], helps: [], notes: '' },
      ...{ createdAt: at('06:30'), updatedAt: at('06:30') },
    },
  ],
};

/** In the store, and never in a backup. */
export const OF_THE_DEVICE = {
  entitlement: {
    isPremium: true,
    productId: 'premium.yearly',
    expiresAt: '2028-02-29T07:00:00.000Z',
    lastCheckedAt: at('07:00'),
  },
  lapse: true,
  draft: {
    routes: [{ name: 'ParentHome' }, { name: 'TileEditor', params: { boardId: 'home' } }],
    values: { label: 'half a wo', imagePath: 'inbox/waiting.jpg' },
  },
  diagnostics: [{ at: at('07:10'), area: 'clip', kind: 'TypeError' }],
  'last-backup': at('08:00'),
};
