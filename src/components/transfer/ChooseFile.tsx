import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';

interface Props {
  title: string;
  problem: string | null;
  /** Points that help the parent find the right file. */
  children: ReactNode;
  onChoose(): void;
}

/** What lies behind the file picker, for a parent who closed it or picked the wrong file. */
export function ChooseFile({ title, problem, children, onChoose }: Props): ReactNode {
  return (
    <Screen
      title={title}
      footer={<Button label="Choose a file" icon={FolderOpen} onPress={onChoose} />}
    >
      {!!problem && <Notice warning text={problem} />}
      <Card>{children}</Card>
    </Screen>
  );
}
