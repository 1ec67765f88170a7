import { limits } from '@nightjar/domain/limits';
import { t } from 'i18next';

/** What each kind of field tells the keyboard and the password manager. */
export const inputs = {
  name: () => ({ label: t('auth.name'), autoComplete: 'name', autoCapitalize: 'words' }) as const,
  email: () =>
    ({
      label: t('auth.email'),
      inputMode: 'email',
      autoComplete: 'email',
      autoCapitalize: 'none',
      autoCorrect: false,
    }) as const,
  code: () =>
    ({ autoComplete: 'one-time-code', autoCapitalize: 'characters', autoCorrect: false }) as const,
  newPassword: () =>
    ({
      autoComplete: 'new-password',
      hint: t('auth.passwordHint', { min: limits.passwordLength.min }),
    }) as const,
};
