import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationOptions,
} from 'expo-local-authentication';

import type { Biometrics } from '../Device';

/** Android rejects when it cannot show the prompt. That is a no, like any other. */
const passes = (options: LocalAuthenticationOptions): Promise<boolean> =>
  authenticateAsync(options).then(
    ({ success }) => success,
    () => false,
  );

export const biometrics: Biometrics = {
  async enrolled() {
    const level = await getEnrolledLevelAsync();
    if (level === SecurityLevel.BIOMETRIC_STRONG) return 'biometric';
    return level === SecurityLevel.NONE ? 'none' : 'passcode';
  },
  scan: (promptMessage) =>
    passes({
      promptMessage,
      cancelLabel: 'Use PIN',
      disableDeviceFallback: true,
      fallbackLabel: '',
      biometricsSecurityLevel: 'strong',
    }),
  confirmOwner: (promptMessage) => passes({ promptMessage }),
};
