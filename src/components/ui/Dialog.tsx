import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';

import { makeStyles, maxWidth, radius, space } from '@/theme';

import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  /** Its buttons, and any other content. */
  children: ReactNode;
  onClose(): void;
}

/** Open for as long as it is rendered. For a plain yes or no, use the store's `confirm`. */
export function Dialog({ title, message, children, onClose }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Modal
      transparent
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.middle}>
          <View style={styles.dialog}>
            <Text role="heading" size="large" bold centered>
              {title}
            </Text>
            {!!message && (
              <Text tone="quiet" centered style={styles.message}>
                {message}
              </Text>
            )}
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, edge }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xxl,
  },
  dialog: {
    width: '100%',
    maxWidth: maxWidth.dialog,
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.xl,
    borderWidth: edge,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  message: { marginBottom: space.sm },
}));
