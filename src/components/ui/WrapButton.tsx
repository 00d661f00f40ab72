import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme';

import { Button } from './Button';

/** A button that shares a line of a `Wrap`, and takes a whole one where the text is large. */
export function WrapButton(props: ComponentProps<typeof Button>): ReactNode {
  return <Button kind="secondary" style={styles.share} {...props} />;
}

const styles = StyleSheet.create({
  share: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.sm },
});

export const sharesLine = styles.share;
