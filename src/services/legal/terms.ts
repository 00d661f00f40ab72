import { KEPT_AFTER_LAPSE, RENEWAL } from '@/services/billing/wording';

import type { Passage } from './Passage';

export const TERMS: Passage[] = [
  {
    heading: 'A home helper',
    paragraphs: [
      'Dayburrow helps a child to talk, follow the day and calm down at home. It is not a medical device, gives no medical advice, and does not replace therapy or clinical care.',
      'A battery can run out and a device can break. Keep another way for your child to ask for help.',
    ],
  },
  {
    heading: 'For a grown-up to set up',
    paragraphs: [
      'A parent or carer sets the app up, looks after the PIN and supervises the child who uses it. A forgotten PIN can be reset only by reinstalling, which erases what is in the app.',
    ],
  },
  {
    heading: 'Your content',
    paragraphs: [
      'What you add stays yours. Add only the photos, recordings and boards that you have the right to use.',
      'It is kept on this device alone, so nobody can recover it for you. Save a backup from time to time.',
    ],
  },
  {
    heading: 'Premium',
    paragraphs: [
      'The demo is free for as long as you like. Premium is a subscription, at the price and for the period that your app store shows before you buy.',
      RENEWAL,
      'Removing the app does not cancel it. Refunds are handled by the store.',
    ],
  },
  {
    heading: 'When Premium ends',
    paragraphs: [
      KEPT_AFTER_LAPSE,
      'Premium also pauses if the app has not been able to check with the store for over 30 days.',
    ],
  },
  {
    heading: 'Your rights',
    paragraphs: [
      'The pictures, fonts and word list that come with the app have licences of their own, which are named under About.',
      'Nothing here takes away the rights that the law gives you.',
    ],
  },
];
