import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Picture } from '@/components/ui/Picture';
import { useTheme } from '@/theme';

const SIZE = 40;

export function BoardPicture({ path }: { path: string | null }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.box}>
      {path ? <Picture path={path} size={SIZE} /> : <LayoutGrid color={colors.primary} size={28} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
