import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { EditorPage } from '@/services/boards/editorPages';
import { space } from '@/theme';

interface Props extends EditorPage {
  onTurn(page: number): void;
}

export function RowPager({ page, pages, firstRow, rows, allRows, onTurn }: Props): ReactNode {
  if (pages === 1) return null;
  const shown = rows === 1 ? `Row ${allRows}` : `Rows ${firstRow + 1}–${firstRow + rows}`;
  return (
    <View style={styles.pager}>
      <Button
        label="Earlier rows"
        kind="secondary"
        icon={ChevronUp}
        iconOnly
        disabled={page === 0}
        onPress={() => onTurn(page - 1)}
      />
      <Text aria-live="polite" size="small" centered style={styles.rows}>
        {`${shown} of ${allRows}`}
      </Text>
      <Button
        label="Later rows"
        kind="secondary"
        icon={ChevronDown}
        iconOnly
        disabled={page === pages - 1}
        onPress={() => onTurn(page + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // It has a line of the footer to itself on a phone, and shares one where there is room.
  pager: { flexGrow: 1, flexBasis: 280, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  rows: { flex: 1 },
});
