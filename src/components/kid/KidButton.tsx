import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';

import { FittedLabel } from '@/components/ui/FittedLabel';
import { useKidArea } from '@/hooks/useKidArea';
import { makeStyles, radius, space, useTheme } from '@/theme';

import { KidPress } from './KidPress';

interface Props {
  label: string;
  /** The word under the icon, where the label is too long for it. */
  caption?: string;
  icon: LucideIcon;
  onPress(): void;
  primary?: boolean;
  disabled?: boolean;
  /** Takes the rest of its row. */
  grow?: boolean;
}

/** A square button with a picture, for a child who may not read. */
export const KidButton = memo(function KidButton({
  label,
  caption = label,
  icon: Icon,
  onPress,
  primary,
  disabled,
  grow,
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { button } = useKidArea();
  const color = primary ? colors.onPrimary : colors.text;
  return (
    <KidPress
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[
        styles.button,
        primary && styles.primary,
        { width: button, minHeight: button, flexGrow: grow ? 1 : 0 },
      ]}
    >
      <Icon color={color} size={Math.round(button * 0.46)} />
      <FittedLabel width={button - space.xs} height={button * 0.3} size={11} color={color}>
        {caption}
      </FittedLabel>
    </KidPress>
  );
});

const useStyles = makeStyles(({ colors, edge }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.lg,
    borderWidth: edge,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  primary: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
