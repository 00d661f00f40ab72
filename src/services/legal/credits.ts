import type { Passage } from './Passage';

/** Each address has a zero-width space where it may break on a narrow screen. */
export const CREDITS: Passage[] = [
  {
    heading: 'Pictures',
    paragraphs: [
      'Most library pictures are by OpenMoji (openmoji.org), cropped and converted for this app. They are shared, changes included, under the Creative Commons licence CC BY-SA 4.0.',
      'The rabbit and the other drawings were made for Dayburrow.',
    ],
    smallPrint: 'creativecommons.org/\u200Blicenses/by-sa/4.0',
  },
  {
    heading: 'Fonts',
    paragraphs: [
      'Lexend, © The Lexend Project Authors.',
      'Atkinson Hyperlegible, © Braille Institute of America.',
      'Andika, © SIL International.',
      'All three are used under the SIL Open Font License 1.1.',
    ],
  },
  {
    heading: 'Words',
    paragraphs: [
      'The core words are Project Core’s Universal Core vocabulary, by the Center for Literacy and Disability Studies at the University of North Carolina, used under CC BY 4.0. The layout and the choice of pictures are this app’s own.',
    ],
    smallPrint: 'creativecommons.org/\u200Blicenses/by/4.0',
  },
  {
    heading: 'Icons and code',
    paragraphs: [
      'The icons are by Lucide, under the ISC licence. The app is built on React Native and Expo, under the MIT licence, and on other open-source libraries.',
    ],
  },
];
