import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { libraryPath } from '@/services/pictures/paths';
import { LOW_WINDOW, space } from '@/theme';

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
  const { width, height } = useWindowDimensions();
  // A phone on its side has no height to spare, so the words go beside the picture.
  const beside = width > height && height < LOW_WINDOW;
  return (
    <View style={styles.middle}>
      <View style={[styles.stack, beside && styles.row]}>
        <Picture
          path={libraryPath(picture)}
          label={MASCOTS[picture]}
          size={Math.min(220, height / (beside ? 4 : 5))}
        />
        <View style={beside ? styles.wordsBeside : styles.words}>
          <Text size="large" bold centered={!beside}>
            {title}
          </Text>
          {!!message && (
            <Text tone="quiet" centered={!beside}>
              {message}
            </Text>
          )}
        </View>
      </View>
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
  stack: { width: '100%', alignItems: 'center', justifyContent: 'center', gap: space.md },
  row: { flexDirection: 'row' },
  words: { width: '100%', maxWidth: 440, gap: space.md },
  wordsBeside: { flexShrink: 1, maxWidth: 440, gap: space.xs },
});
