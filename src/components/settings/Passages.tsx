import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Passage } from '@/services/legal/Passage';
import { space } from '@/theme';

export function Passages({ passages }: { passages: Passage[] }): ReactNode {
  return passages.map(({ heading, paragraphs, smallPrint }) => (
    <Card key={heading} style={{ gap: space.sm }}>
      <Text role="heading" aria-level={2} bold>
        {heading}
      </Text>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} tone="quiet">
          {paragraph}
        </Text>
      ))}
      {!!smallPrint && (
        <Text size="caption" tone="quiet">
          {smallPrint}
        </Text>
      )}
    </Card>
  ));
}
