import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  onBack?: () => void;
  right?: ReactNode;
}

export function BackButton({ onBack, onPage }: Pick<HeaderProps, 'onBack'> & { onPage?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-left"
      variant={onPage ? 'outline' : 'filled'}
      label={t('common.back')}
      onPress={onBack ?? (() => navigation.goBack())}
    />
  );
}

export function Header({ title, onBack, right }: HeaderProps) {
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <BackButton onBack={onBack} />
      <Text role="heading" variant="title" numberOfLines={2} className="flex-1 text-center">
        {title}
      </Text>
      <View className="min-w-11 flex-row justify-end gap-2">{right}</View>
    </View>
  );
}
