import { useState, type ComponentProps, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LOW_WINDOW, makeStyles, maxWidth, radius, space, useTheme } from '@/theme';

import { Button } from './Button';
import { Text } from './Text';

const SPREAD = 1.5;

interface Props {
  title: string;
  message?: string;
  children?: ReactNode;
  /** These stay in view, while whatever is above them scrolls. */
  buttons: ComponentProps<typeof Button>[];
  onClose(): void;
}

/** Open for as long as it is rendered. For a plain yes or no, use the store's `confirm`. */
export function Dialog({ title, message, children, buttons, onClose }: Props): ReactNode {
  const styles = useStyles();
  const { fontScale } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const isLow = useWindowDimensions().height < LOW_WINDOW;
  const widest = Math.min(maxWidth.page, maxWidth.dialog * fontScale * (isLow ? SPREAD : 1));
  return (
    <Modal
      transparent
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.middle, { marginTop: top, marginBottom: bottom }]}>
          <View style={[styles.dialog, { maxWidth: widest }]}>
            <Body>
              <Text role="heading" size="large" bold centered>
                {title}
              </Text>
              {!!message && (
                <Text tone="quiet" centered>
                  {message}
                </Text>
              )}
              {children}
            </Body>
            <View style={[styles.part, isLow && styles.row]}>
              {buttons.map((button) => (
                <Button key={button.label} style={isLow && styles.share} {...button} />
              ))}
            </View>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** A keyboard stops here only when there is more to scroll to. */
function Body({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const [room, setRoom] = useState(Infinity);
  const [needed, setNeeded] = useState(0);
  return (
    <ScrollView
      tabIndex={needed - room > 1 ? 0 : undefined}
      persistentScrollbar
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.body}
      contentContainerStyle={styles.part}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
      onContentSizeChange={(_, height) => setNeeded(height)}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, edge }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  middle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  dialog: {
    width: '100%',
    flexShrink: 1,
    gap: space.md,
    paddingTop: space.lg,
    paddingBottom: space.md,
    borderRadius: radius.xl,
    borderWidth: edge,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  body: { flexGrow: 0 },
  part: { gap: space.sm, paddingHorizontal: space.md },
  row: { flexDirection: 'row' },
  share: { flex: 1 },
}));
