import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Chip, Wrap } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { AddedMark } from '@/components/words/AddedMark';
import { usePageWidth } from '@/hooks/usePageWidth';
import type { ReadyRoutine } from '@/services/routine/readyMade';
import { space } from '@/theme';

import { StepBadge } from './StepBadge';

interface Props {
  routine: ReadyRoutine;
  /** The day has every one of its steps. */
  isAdded: boolean;
  onAdd(): void;
  onReplaceSample?(): void;
}

export function ReadyRoutineCard({
  routine: { title, category, steps },
  isAdded,
  onAdd,
  onReplaceSample,
}: Props): ReactNode {
  const size = Math.min(72, Math.floor((usePageWidth() - space.xl) / 5 - space.sm));
  return (
    <Card style={{ gap: space.sm }}>
      <Wrap style={{ alignItems: 'center', justifyContent: 'space-between' }}>
        <Text role="heading" aria-level={2} size="large" bold>
          {title}
        </Text>
        {isAdded ? (
          <AddedMark />
        ) : (
          <Chip label="Add" name={`Add ${title}`} icon={Plus} onPress={onAdd} />
        )}
      </Wrap>
      <Wrap>
        {steps.map(({ label, imagePath }) => (
          <StepBadge key={label} color={category.color} imagePath={imagePath} size={size} />
        ))}
      </Wrap>
      <Text size="small" tone="quiet">
        {steps.map(({ label }) => label).join(', ')}
      </Text>
      {!isAdded && onReplaceSample && (
        <Chip
          label="Replace the sample"
          name={`Replace the sample with ${title}`}
          onPress={onReplaceSample}
        />
      )}
    </Card>
  );
}
