import type { Device } from '@/services/device/Device';
import { phone } from '@/services/device/phone';

import type { DevChoices } from '../devDevice';
import { documents } from './documents';
import { MomentInput } from './MomentInput';
import { files, keyValues, secrets } from './storage';

/** The real adapters, with a stand-in for each thing that a browser lacks. */
export const browserDevice: Device = {
  ...phone,
  files,
  keyValues,
  secrets,
  documents,
  MomentPicker: MomentInput,
  camera: {
    ...phone.camera,
    // A browser's camera is a file chooser, which never asks. Blocking it for the site stands for no.
    askPermission: () =>
      navigator.permissions.query({ name: 'camera' }).then(
        ({ state }) => state !== 'denied',
        () => true,
      ),
  },
  biometrics: {
    enrolled: async () => 'biometric',
    scan: async (prompt) => confirm(`${prompt}\n\nOK stands for a face or finger that matches.`),
    confirmOwner: async (prompt) => confirm(`${prompt}\n\nOK stands for the device’s own unlock.`),
  },
  system: {
    ...phone.system,
    openSettings: () => Promise.reject(new Error('A page cannot open the browser’s settings')),
  },
};

export function browserChoices(): DevChoices {
  const query = new URLSearchParams(location.search);
  return { family: query.get('family'), billing: query.get('billing') };
}
