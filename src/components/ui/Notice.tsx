import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useBurrow } from '@/hooks/useBurrow';
import { makeStyles, radius, space, useTheme } from '@/theme';

import { Button } from './Button';
import { Text } from './Text';

interface Props {
  text: string;
  /** For something that has gone wrong or needs care. It is announced when it appears. */
  warning?: boolean;
  /** What to do about it, such as a button. */
  children?: ReactNode;
}

export function Notice({ text, warning, children }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const Icon = warning ? TriangleAlert : Info;
  return (
    <View style={[styles.notice, warning && styles.warning]}>
      <View style={styles.line}>
        <Icon color={colors.text} size={20} style={styles.icon} />
        <Text
          role={warning ? 'alert' : undefined}
          aria-live={warning ? 'polite' : undefined}
          size="small"
          style={styles.text}
        >
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

/** Explains a permission that was refused, with the way to the system's settings. */
export function PermissionNotice({ text }: { text: string }): ReactNode {
  const { device, store } = useBurrow();
  const openSettings = (): Promise<void> =>
    device.system
      .openSettings()
      .catch(() => store.getState().tell('Open this device’s settings and choose Dayburrow.'));
  return (
    <Notice warning text={text}>
      <Button label="Open Settings" onPress={openSettings} />
    </Notice>
  );
}

const useStyles = makeStyles(({ colors, edge, highContrast }) => ({
  notice: {
    gap: space.sm,
    padding: 12,
    borderRadius: radius.md,
    borderWidth: highContrast ? edge : 0,
    borderColor: colors.line,
    backgroundColor: colors.tint,
  },
  warning: { backgroundColor: colors.noticeTint },
  line: { flexDirection: 'row', gap: space.sm },
  icon: { flexShrink: 0 },
  text: { flex: 1, minWidth: 0 },
}));
