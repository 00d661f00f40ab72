import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';

import { makeStyles, radius, space, target, useTheme } from '@/theme';

import { Choosable } from './Choosable';
import { Text } from './Text';

interface Props extends Pick<PressableProps, 'role' | 'aria-checked' | 'disabled' | 'onLongPress'> {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  /** In place of the icon, such as a picture. */
  leading?: ReactNode;
  /** In place of the chevron. */
  trailing?: ReactNode;
  danger?: boolean;
  onPress(): void;
}

/** One line of a flush card that opens or does something. */
export function Row({
  label,
  detail,
  icon: Icon,
  leading,
  trailing,
  danger,
  onPress,
  ...rest
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Choosable
      role="button"
      aria-label={label}
      accessibilityHint={detail}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...rest}
    >
      {leading}
      {Icon && (
        <View style={[styles.icon, danger && styles.dangerIcon]}>
          <Icon color={danger ? colors.danger : colors.primary} size={22} />
        </View>
      )}
      <View style={styles.words}>
        <Text bold tone={danger ? 'danger' : 'text'}>
          {label}
        </Text>
        {!!detail && (
          <Text size="small" tone="quiet">
            {detail}
          </Text>
        )}
      </View>
      {trailing === undefined ? <ChevronRight color={colors.quiet} size={20} /> : trailing}
    </Choosable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: target.parent + space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.md,
    paddingVertical: 12,
  },
  pressed: { backgroundColor: colors.tint },
  icon: { padding: space.sm, borderRadius: radius.md, backgroundColor: colors.tint },
  dangerIcon: { backgroundColor: colors.dangerTint },
  words: { flex: 1 },
}));
