import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useBurrow } from '@/hooks/useBurrow';
import { maxWidth, space, target, useTheme } from '@/theme';

import { Button } from './Button';
import { FittedTitle } from './FittedTitle';
import { Text } from './Text';

interface Props {
  title: string;
  /** Shrinks the title to the header, as for a typed name whose long words would break. */
  fitTitle?: boolean;
  children?: ReactNode;
  /** Goes to the screen before, unless given. Null leaves the back button out. */
  onBack?: (() => void) | null;
  /** Sits at the end of the header. */
  action?: ReactNode;
  /** Stays at the foot, above the keyboard and within a thumb's reach. */
  footer?: ReactNode;
  /** False where the child is a list that scrolls itself. Give that list `pageContent`. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** A parent screen: a header, a column of cards, and perhaps a footer. */
export function Screen({
  title,
  fitTitle,
  children,
  onBack,
  action,
  footer,
  scroll = true,
  scrollRef,
}: Props): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { unlockWatch } = useBurrow();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <SafeAreaView style={styles.fill}>
        <View style={[styles.header, onBack === null && styles.headerAlone]}>
          {onBack !== null && (
            <Button
              label="Back"
              kind="plain"
              icon={ChevronLeft}
              iconOnly
              onPress={onBack ?? navigation.goBack}
            />
          )}
          {fitTitle ? (
            <FittedTitle buttons={onBack === null ? 1 : 2}>{title}</FittedTitle>
          ) : (
            <Text role="heading" size="title" bold numberOfLines={2} style={styles.fill}>
              {title}
            </Text>
          )}
          {action}
        </View>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={pageContent}
            onScroll={unlockWatch.noteActivity}
            scrollEventThrottle={1000}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={[styles.footer, { borderColor: colors.line }]}>{footer}</View>}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const page = { width: '100%', maxWidth: maxWidth.page, alignSelf: 'center' } as const;

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  header: {
    ...page,
    minHeight: target.parent + space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
  },
  headerAlone: { paddingStart: space.md },
  content: { ...page, flexGrow: 1, gap: space.md, padding: space.md, paddingTop: space.sm },
  footer: {
    ...page,
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});

export const pageContent = styles.content;
