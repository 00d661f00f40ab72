import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { makeStyles, radius, space, useTheme } from '@/theme';

import { Text } from './Text';

interface CardProps {
  children: ReactNode;
  /** For a card of rows, which bring their own padding. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, flush, style }: CardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, !flush && styles.padded, style]}>{children}</View>;
}

/** An icon and a title over a card. */
export function Section({
  icon: Icon,
  title,
  ...card
}: CardProps & { icon: LucideIcon; title: string }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Icon color={colors.primary} size={20} />
        <Text role="heading" aria-level={2} bold style={styles.title}>
          {title}
        </Text>
      </View>
      <Card {...card} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, edge }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.lg,
    borderWidth: edge,
    borderColor: colors.line,
    overflow: 'hidden',
  },
  padded: { padding: space.md, gap: space.md },
  section: { gap: space.sm, marginBottom: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingStart: space.xs },
  title: { flex: 1 },
}));
