import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { type InputFieldProps, TextField } from './TextField';

export function PasswordField(props: InputFieldProps<string>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      secureTextEntry={!shown}
      trailing={
        <IconButton
          variant="quiet"
          color="muted"
          icon={shown ? 'visibility-off' : 'visibility'}
          label={t(shown ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
