import Delete from 'lucide-react-native/icons/delete';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useKidArea } from '@/hooks/useKidArea';
import { PIN_LENGTH } from '@/services/lock/pin';
import { makeStyles, pressedLook, radius, space, target, useTheme } from '@/theme';

const ERASE = 'Erase digit';
const OK = 'OK';
const ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  [ERASE, '0', OK],
];

interface Props {
  prompt: string;
  note?: string;
  problem?: string | null;
  disabled?: boolean;
  /** A button that gets in without the PIN. */
  otherWay?: ReactNode;
  onEnter(pin: string): void;
}

export function PinPad({ prompt, note, problem, disabled, otherWay, onEnter }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { sideways, tablet, button } = useKidArea();
  const [pin, setPin] = useState('');

  function press(key: string): void {
    if (key === OK) onEnter(pin);
    setPin((typed) => {
      if (key === OK) return '';
      return key === ERASE ? typed.slice(0, -1) : (typed + key).slice(0, PIN_LENGTH.max);
    });
  }

  const beside = sideways && !tablet;
  return (
    <View style={[styles.pad, beside && styles.beside]}>
      <View style={[styles.words, beside && styles.half]}>
        <Text size="large" bold centered>
          {prompt}
        </Text>
        {!!note && (
          <Text size="small" tone="quiet" centered>
            {note}
          </Text>
        )}
        <View accessible role="img" aria-label={`Digits typed: ${pin.length}`} style={styles.dots}>
          {Array.from({ length: Math.max(PIN_LENGTH.min, pin.length) }, (_, index) => (
            <View key={index} style={[styles.dot, index < pin.length && styles.typed]} />
          ))}
        </View>
        <Text
          role={problem ? 'alert' : undefined}
          // A screen reader would otherwise read out every second of a lockout.
          aria-live={disabled ? 'off' : 'polite'}
          size="small"
          tone="danger"
          centered
        >
          {problem ?? ' '}
        </Text>
        {beside && otherWay}
      </View>
      <View style={[styles.keys, beside && styles.half]}>
        {ROWS.map((row) => (
          <View key={row[0]} style={styles.row}>
            {row.map((key) => {
              const off = disabled || (key === OK && pin.length < PIN_LENGTH.min);
              return (
                <Pressable
                  key={key}
                  role="button"
                  aria-label={key}
                  disabled={off}
                  onPress={() => press(key)}
                  style={({ pressed }) => [
                    styles.key,
                    { height: button },
                    key === OK && styles.ok,
                    off && styles.off,
                    pressed && pressedLook,
                  ]}
                >
                  {key === ERASE ? (
                    <Delete color={colors.text} size={28} />
                  ) : (
                    <Text size="title" bold tone={key === OK ? 'onPrimary' : 'text'}>
                      {key}
                    </Text>
                  )}
                </Pressable>
              );
            })}
          </View>
        ))}
      </View>
      {!beside && otherWay}
    </View>
  );
}

const useStyles = makeStyles(({ colors, edge }) => ({
  pad: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
  beside: { flexDirection: 'row', gap: space.lg },
  half: { flex: 1 },
  words: { width: '100%', gap: space.sm },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: space.md, marginTop: space.sm },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  typed: { backgroundColor: colors.primary, borderColor: colors.primary },
  keys: { width: '100%', maxWidth: 300, gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  key: {
    flex: 1,
    minWidth: target.kid,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    borderWidth: edge,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  ok: { backgroundColor: colors.primary, borderColor: colors.primary },
  off: { opacity: 0.4 },
}));
