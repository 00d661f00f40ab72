import { StackActions, useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import { useCallback, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKidArea } from '@/hooks/useKidArea';
import { space } from '@/theme';

import { KidButton } from './KidButton';
import { TouchSurface, type TouchSurfaceProps } from './TouchSurface';

/** A screen of Kid mode. What is left inside its padding is what `useKidArea` reports. */
export function KidScreen({
  children,
  isMenu,
}: Pick<TouchSurfaceProps, 'children' | 'isMenu'>): ReactNode {
  const { gutter } = useKidArea();
  const insets = useSafeAreaInsets();
  return (
    <TouchSurface
      isMenu={isMenu}
      style={{
        flex: 1,
        gap: gutter,
        paddingTop: insets.top + gutter,
        paddingBottom: insets.bottom + gutter,
        paddingLeft: insets.left + gutter,
        paddingRight: insets.right + gutter,
      }}
    >
      {children}
    </TouchSurface>
  );
}

export function KidRow({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[{ flexDirection: 'row', gap: space.sm }, style]} {...rest} />;
}

/** The top row of a kid screen. Home is always in the same corner. */
export function KidHeader({ children }: { children?: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const goHome = useCallback(
    () => navigation.dispatch(StackActions.popTo('KidHome')),
    [navigation],
  );
  return (
    <KidRow>
      <KidButton label="Home" icon={House} onPress={goHome} />
      {children}
    </KidRow>
  );
}
