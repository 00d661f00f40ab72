import type { Passage } from './Passage';

export const PRIVACY_POLICY: Passage[] = [
  {
    heading: 'In short',
    paragraphs: [
      'What you put into Dayburrow stays on this device. There is no account, no advertising and no tracking, and the people who make the app cannot see any of it.',
    ],
  },
  {
    heading: 'What the app keeps',
    paragraphs: [
      'Your child’s name and photo, boards, pictures, voice clips, the routine and its ticks, check-ins and settings are kept in the app’s private storage. The app asks the device to leave them out of its cloud backups.',
      'Your PIN is not kept as you typed it. Only a scrambled form of it (a salted hash) is held in the device’s secure storage.',
    ],
  },
  {
    heading: 'Camera and microphone',
    paragraphs: [
      'They are used only in parent mode, when you add a photo or record a clip. The app sees only the photos that you pick, and saves a small copy without the place where it was taken.',
    ],
  },
  {
    heading: 'Speech, faces and fingers',
    paragraphs: [
      'Words are spoken by the device’s own speech engine. Dayburrow offers only the voices that work offline.',
      'If you turn on biometric unlock, the device does the checking. The app learns only whether it passed.',
    ],
  },
  {
    heading: 'Backups',
    paragraphs: [
      'A backup is a file that you save yourself, to a folder that you choose. If that folder belongs to a cloud service, the service will upload it.',
      'Anyone who has the file can open it. It never holds your PIN or your subscription, and holds check-ins only if you add them.',
    ],
  },
  {
    heading: 'Purchases',
    paragraphs: [
      'Your device’s app store takes the payment, under its own privacy policy. Dayburrow asks it for prices and for whether you subscribe. It sends the store none of your content, and never sees your payment details.',
    ],
  },
  {
    heading: 'Diagnostics',
    paragraphs: [
      'Diagnostics are off unless you turn them on. They are a short list of errors, with no names, words, photos or notes in it. The list is sent nowhere, and is deleted when you turn them off.',
    ],
  },
  {
    heading: 'Deleting',
    paragraphs: [
      'Under Privacy in Settings you can delete the tracker’s data, or all content, with or without a subscription. Removing the app deletes your content too. Backups that you saved elsewhere are yours to delete.',
    ],
  },
];
