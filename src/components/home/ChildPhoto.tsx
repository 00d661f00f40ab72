import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Picture } from '@/components/ui/Picture';
import { libraryPath } from '@/services/pictures/paths';
import { makeStyles, radius } from '@/theme';

/** The child's photo in a circle, or the rabbit until there is one. */
export function ChildPhoto({ path, size }: { path: string | null; size: number }): ReactNode {
  const styles = useStyles();
  if (path) return <Picture path={path} size={size} round label="Child’s photo" />;
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <Picture path={libraryPath('mascot')} size={size * 0.72} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, edge }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: edge,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
