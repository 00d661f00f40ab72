import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { KidRow } from '@/components/kid/KidScreen';
import { FittedLabel } from '@/components/ui/FittedLabel';
import { useKidArea } from '@/hooks/useKidArea';
import { space } from '@/theme';

import { useVoicedRoom } from './VoicedScreen';

const WIDEST_PANEL = 420;

/** The side of the stage's figure, and the width of the caption and buttons that go with it. */
export function useStage(): { figure: number; panel: number } {
  const { sideways, button, gutter } = useKidArea();
  const { width, height } = useVoicedRoom();
  const figure = Math.floor(
    sideways
      ? Math.min(height, width / 2)
      : Math.min(width - space.md, height - 2 * (button + gutter)),
  );
  return { figure, panel: Math.min(WIDEST_PANEL, sideways ? width - figure - space.xl : width) };
}

interface Props {
  figure: ReactNode;
  caption: ReactNode;
  /** The buttons. */
  children: ReactNode;
}

/** One large figure, with a caption and a row of buttons under it or, sideways, beside it. */
export function CalmStage({ figure, caption, children }: Props): ReactNode {
  const { sideways, button, gutter } = useKidArea();
  const { panel } = useStage();
  return (
    <View style={[styles.stage, sideways && styles.sideways]}>
      {figure}
      <View style={{ width: panel, gap: gutter }}>
        <View style={[styles.caption, { height: button }]}>{caption}</View>
        <KidRow>{children}</KidRow>
      </View>
    </View>
  );
}

export function Caption(
  props: Pick<ComponentProps<typeof FittedLabel>, 'children' | 'live'>,
): ReactNode {
  const { button, tablet } = useKidArea();
  const { panel } = useStage();
  return (
    <FittedLabel width={panel} height={button - space.md} size={tablet ? 48 : 32} {...props} />
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly' },
  sideways: { flexDirection: 'row' },
  caption: { alignItems: 'center', justifyContent: 'center' },
});
