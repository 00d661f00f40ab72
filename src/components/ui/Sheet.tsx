import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useTheme } from '@/theme';

import { Screen } from './Screen';

interface Props {
  title: string;
  /** A list that scrolls itself. */
  children: ReactNode;
  onClose(): void;
}

/** A whole screen over a form, for choosing from a long list. Open for as long as it is rendered. */
export function Sheet({ title, children, onClose }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Modal
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <SafeAreaProvider style={{ backgroundColor: colors.ground }}>
        <Screen title={title} scroll={false} onBack={onClose}>
          {children}
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}
