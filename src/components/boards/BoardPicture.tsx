import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Picture } from '@/components/ui/Picture';
import { usePageWidth } from '@/hooks/usePageWidth';
import { useTheme } from '@/theme';

const SIZE = 40;
/** With large text on a small phone, the name needs the picture's room. */
const NARROWEST_PAGE = 210;

export function BoardPicture({ path }: { path: string | null }): ReactNode {
  const { colors, fontScale } = useTheme();
  if (usePageWidth() / fontScale < NARROWEST_PAGE) return null;
  return (
    <View style={styles.box}>
      {path ? <Picture path={path} size={SIZE} /> : <LayoutGrid color={colors.primary} size={28} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
