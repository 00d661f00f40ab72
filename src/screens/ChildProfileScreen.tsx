import type { ReactNode } from 'react';

import { ChildFields } from '@/components/profile/ChildFields';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useProfile } from '@/hooks/useRecord';
import { profileForm, saveProfile } from '@/services/family/profile';

export default function ChildProfileScreen(): ReactNode {
  const profile = useProfile();
  const { form, submit, saving } = useDraftForm({
    schema: profileForm,
    defaults: { name: profile?.name ?? '', photoPath: profile?.photoPath ?? null },
    edit: saveProfile,
  });
  return (
    <Screen title="Child’s profile" footer={<Button label="Save" busy={saving} onPress={submit} />}>
      <ChildFields control={form.control} onSubmit={submit} />
    </Screen>
  );
}
