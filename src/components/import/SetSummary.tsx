import Check from 'lucide-react-native/icons/check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';

import { Section } from '@/components/ui/Card';
import { Point } from '@/components/ui/Point';
import type { BoardSet } from '@/services/import/readBoards';
import { summarise } from '@/services/import/summary';

export function SetSummary({ set }: { set: BoardSet }): ReactNode {
  const { added, leftOut } = summarise(set.boards.length, set.tally);
  return (
    <>
      <Section icon={LayoutGrid} title="What will be added">
        {added.map((line) => (
          <Point key={line} icon={Check}>
            {line}
          </Point>
        ))}
      </Section>
      {leftOut.length > 0 && (
        <Section icon={CircleSlash} title="What cannot be added">
          {leftOut.map((line) => (
            <Point key={line} icon={Minus}>
              {line}
            </Point>
          ))}
        </Section>
      )}
    </>
  );
}
