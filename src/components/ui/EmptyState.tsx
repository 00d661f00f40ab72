import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { libraryPath } from '@/services/pictures/paths';
import { space } from '@/theme';

import { Picture } from './Picture';
import { Text } from './Text';

const MASCOTS = {
  mascot: 'A rabbit at its burrow',
  'mascot-waiting': 'A rabbit waiting',
  'mascot-resting': 'A rabbit resting',
  'mascot-puzzled': 'A puzzled rabbit',
};

interface Props {
  picture?: keyof typeof MASCOTS;
  title: string;
  message?: string;
  /** What to do next, such as a button. */
  children?: ReactNode;
}

export function EmptyState({
  picture = 'mascot-waiting',
  title,
  message,
  children,
}: Props): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.middle}>
      <Picture
        path={libraryPath(picture)}
        label={MASCOTS[picture]}
        size={Math.min(220, height / 5)}
      />
      <Text size="large" bold centered style={styles.words}>
        {title}
      </Text>
      {!!message && (
        <Text tone="quiet" centered style={styles.words}>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.sm,
  },
  words: { width: '100%', maxWidth: 440 },
});
