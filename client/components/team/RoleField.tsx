import { role, type Role } from '@nightjar/domain/model/member';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from '@/components/common/fields/Field';
import { Segmented } from '@/components/common/Segmented';

export function RoleField({ value, onChange, error }: Omit<FieldProps<Role>, 'label'>) {
  const { t } = useTranslation();
  const label = t('team.field.role');
  const options = role.options.map((each) => ({ value: each, label: t(`terms.role.${each}`) }));
  return (
    <Field label={label} error={error} hint={value ? t(`team.roleHint.${value}`) : undefined}>
      <Segmented
        label={label}
        options={options.reverse()}
        value={value ?? undefined}
        onChange={onChange}
      />
    </Field>
  );
}
