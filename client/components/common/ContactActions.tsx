import type { Place } from '@nightjar/domain/model/place';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';
import { Button } from './Button';
import { emailLink, mapLink, phoneLink } from './contact-links';
import { toastError } from './toast';

interface ContactActionsProps {
  phone?: string | null;
  email?: string | null;
  place?: Place;
  className?: string;
  /** Further buttons in the same row. */
  children?: ReactNode;
}

// expo-linking would load a web page in place of the app; React Native's opens a new tab.
const open = (url: string) => (url.startsWith('https:') ? Linking.openURL(url) : openURL(url));

export function ContactActions({
  phone,
  email,
  place,
  className = '',
  children,
}: ContactActionsProps) {
  const { t } = useTranslation();
  const links = [
    { icon: 'place', label: t('common.map'), url: place && mapLink(place, Platform.OS) },
    { icon: 'call', label: t('common.call'), url: phone && phoneLink(phone) },
    { icon: 'mail', label: t('common.email'), url: email && emailLink(email) },
  ] as const;
  if (!children && !links.some(({ url }) => url)) return null;

  return (
    <View className={`flex-row flex-wrap gap-2 ${className}`}>
      {links.map(({ url, ...button }) =>
        url ? (
          <Button
            key={button.icon}
            variant="outline"
            onPress={() => open(url).catch(() => toastError(t('errors.noApp')))}
            {...button}
          />
        ) : null,
      )}
      {children}
    </View>
  );
}
