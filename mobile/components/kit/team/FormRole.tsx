import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { Role } from '@emw/core/records/define';
import { FormChoice } from '@/components/kit/form/FormChoice';
import type { SchemaForm } from '@/components/kit/form/useSchemaForm';

const ROLE_HINTS: Record<Role, string> = {
  technician: 'Reads the register, records visits and issues reports.',
  office: 'Also keeps the register and the templates, and plans the work.',
  owner: 'Can do everything, and manages the team and the subscription.',
};

export function FormRole({ form }: { form: SchemaForm }): ReactElement {
  const role: Role = useWatch({ control: form.fields.control, name: 'role' });
  return <FormChoice form={form} name="role" hint={ROLE_HINTS[role]} />;
}
