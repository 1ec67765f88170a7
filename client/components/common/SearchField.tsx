import { limits } from '@nightjar/domain/limits';
import { useTranslation } from 'react-i18next';
import { PillInput, type PillInputProps } from './fields/PillInput';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Omit<PillInputProps, 'onChange'> {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, value, onChange, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <PillInput
      outlined
      role="searchbox"
      icon="search"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={limits.lineLength}
      value={value}
      onChangeText={onChange}
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            variant="quiet"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
      {...props}
    />
  );
}
