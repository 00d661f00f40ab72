import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DeleteButton } from '@/components/ui/DeleteButton';
import { Row } from '@/components/ui/Row';
import type { Listed } from '@/services/boards/listing';
import { makeStyles, space, useTheme } from '@/theme';

import { BoardPicture } from './BoardPicture';
import { setDeletion } from './deletions';

interface Props extends Listed {
  readOnly: boolean;
  openSetId: string | null;
  onOpenSet(setId: string | null): void;
}

export function BoardLine({
  kind,
  board,
  group,
  readOnly,
  openSetId,
  onOpenSet,
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const picture = <BoardPicture path={board.imagePath} />;

  if (kind === 'removal') {
    return (
      <View style={[styles.inSet, styles.padded]}>
        <DeleteButton {...setDeletion(board.name, group)} />
      </View>
    );
  }

  if (kind === 'set') {
    const isOpen = board.setId === openSetId;
    const Chevron = isOpen ? ChevronUp : ChevronDown;
    return (
      <Row
        label={board.name}
        aria-label={`${board.name}, set of ${group.length} boards`}
        aria-expanded={isOpen}
        detail={`Set of ${group.length} boards`}
        leading={picture}
        trailing={<Chevron color={colors.quiet} size={20} />}
        onPress={() => onOpenSet(isOpen ? null : board.setId)}
      />
    );
  }

  return (
    <View style={kind === 'member' && styles.inSet}>
      <Row
        label={board.name}
        detail={readOnly ? 'Read-only' : board.inTabs ? undefined : 'No tab'}
        leading={picture}
        trailing={readOnly && <Lock color={colors.quiet} size={20} />}
        onPress={() => navigation.navigate('Board', { boardId: board.id })}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  inSet: { borderStartWidth: space.md, borderColor: colors.tint },
  padded: { padding: space.sm },
}));
