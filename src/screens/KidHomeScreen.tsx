import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';

import { ChildPhoto } from '@/components/home/ChildPhoto';
import { HomeCard } from '@/components/home/HomeCard';
import { KidRow, KidScreen } from '@/components/kid/KidScreen';
import { GrownUpsLock } from '@/components/lock/GrownUpsLock';
import { FittedLabel } from '@/components/ui/FittedLabel';
import { useKidArea } from '@/hooks/useKidArea';
import { useProfile } from '@/hooks/useRecord';
import { space, target, useTheme } from '@/theme';
import type { ScreenProps } from '@/types/routes';

const PHOTO = 80;
const GREETING_HEIGHT = PHOTO + space.md;

export default function KidHomeScreen({ navigation }: ScreenProps<'KidHome'>): ReactNode {
  const profile = useProfile();
  const name = profile?.name ?? '';
  const { width, height, sideways, tablet, gutter } = useKidArea();
  const { colors } = useTheme();
  const openPad = useCallback(() => navigation.navigate('ParentUnlock'), [navigation]);

  const nameWidth = width - PHOTO - target.kid - 3 * space.sm - space.xs;
  const room = height - GREETING_HEIGHT - gutter;
  const third = (length: number): number => (length - 2 * gutter) / 3;
  const card = sideways ? { width: third(width), height: room } : { width, height: third(room) };

  return (
    <KidScreen isMenu>
      <KidRow style={{ height: GREETING_HEIGHT, alignItems: 'center', paddingStart: space.sm }}>
        <ChildPhoto path={profile?.photoPath ?? null} size={PHOTO} />
        <View
          accessible
          role="heading"
          aria-label={`Hello ${name}`.trim()}
          style={{ flex: 1, paddingStart: space.xs }}
        >
          <FittedLabel align="left" width={nameWidth} height={30} size={20} color={colors.quiet}>
            Hello
          </FittedLabel>
          <FittedLabel align="left" width={nameWidth} height={60} size={tablet ? 48 : 32}>
            {name}
          </FittedLabel>
        </View>
        <GrownUpsLock onOpen={openPad} />
      </KidRow>
      <View style={{ flexDirection: sideways ? 'row' : 'column', gap: gutter }}>
        <HomeCard place="talk" {...card} onPress={() => navigation.navigate('Talk')} />
        <HomeCard place="routine" {...card} onPress={() => navigation.navigate('KidRoutine')} />
        <HomeCard place="calm" {...card} onPress={() => navigation.navigate('CalmDown')} />
      </View>
    </KidScreen>
  );
}
