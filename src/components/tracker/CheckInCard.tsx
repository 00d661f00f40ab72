import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useBurrow } from '@/hooks/useBurrow';
import { useDeleteCheckIn } from '@/hooks/useDeleteCheckIn';
import { usePlan } from '@/hooks/usePlan';
import { timeOf } from '@/services/tracker/dates';
import { describeCheckIn } from '@/services/tracker/describe';
import { makeStyles, space, useTheme } from '@/theme';
import type { CheckIn } from '@/types/tracker';

import { CheckInFacts } from './CheckInFacts';

interface Props {
  checkIn: CheckIn;
  /** The name of its day. */
  day: string;
}

/** Opens the form. After a lapse it shows everything in place, with a way to delete it. */
export const CheckInCard = memo(function CheckInCard({ checkIn, day }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const editable = usePlan().tracker;
  const deleteCheckIn = useDeleteCheckIn();
  const time = timeOf(checkIn, useBurrow().device.system.uses24HourClock());
  const name = `${day}, ${time}. ${describeCheckIn(checkIn)}`;

  const heading = (
    <View style={styles.heading}>
      <Text size="small" tone="quiet" style={styles.time}>
        {time}
      </Text>
      {editable ? (
        <ChevronRight color={colors.quiet} size={20} />
      ) : (
        <Button
          label={`Delete check-in: ${day}, ${time}`}
          kind="plain"
          icon={Trash}
          iconOnly
          style={styles.delete}
          onPress={() => deleteCheckIn(checkIn)}
        />
      )}
    </View>
  );

  return (
    <Card flush>
      {editable ? (
        <Pressable
          role="button"
          aria-label={name}
          onPress={() => navigation.navigate('CheckIn', { id: checkIn.id, date: checkIn.date })}
          style={({ pressed }) => [styles.inside, pressed && styles.pressed]}
        >
          {heading}
          <CheckInFacts checkIn={checkIn} lines={3} />
        </Pressable>
      ) : (
        <View style={[styles.inside, styles.readOnly]}>
          {heading}
          <View accessible role="group" aria-label={name}>
            <CheckInFacts checkIn={checkIn} />
          </View>
        </View>
      )}
    </Card>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  inside: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: 12 },
  readOnly: { gap: 0, paddingTop: 0 },
  pressed: { backgroundColor: colors.tint },
  heading: { flexDirection: 'row', alignItems: 'center' },
  time: { flex: 1 },
  delete: { marginEnd: -12 },
}));
