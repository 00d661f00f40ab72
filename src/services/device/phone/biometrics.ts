import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { Biometrics } from '../Device';

export const biometrics: Biometrics = {
  async enrolled() {
    const level = await getEnrolledLevelAsync();
    if (level === SecurityLevel.BIOMETRIC_STRONG) return 'biometric';
    return level === SecurityLevel.NONE ? 'none' : 'passcode';
  },
  async scan(promptMessage) {
    const result = await authenticateAsync({
      promptMessage,
      cancelLabel: 'Use PIN',
      disableDeviceFallback: true,
      fallbackLabel: '',
      biometricsSecurityLevel: 'strong',
    });
    return result.success;
  },
  confirmOwner: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
};
