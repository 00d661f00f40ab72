import { unreachableStore } from '@/services/billing/unreachableStore';

import type { Device } from '../Device';
import { biometrics } from './biometrics';
import { camera } from './camera';
import { documents } from './documents';
import { files } from './files';
import { keyValues } from './keyValues';
import { microphone } from './microphone';
import { MomentPicker } from './MomentPicker';
import { hashing, secrets } from './secrets';
import { sound } from './sound';
import { speech } from './speech';
import { system } from './system';

export const phone: Device = {
  speech,
  sound,
  microphone,
  camera,
  keyValues,
  files,
  documents,
  secrets,
  hashing,
  biometrics,
  billing: unreachableStore,
  system,
  MomentPicker,
};
