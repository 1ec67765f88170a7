import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';

export function BackToSignIn({ question }: { question: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap items-center justify-center">
      <Text tone="muted">{question}</Text>
      <Button
        variant="quiet"
        label={t('auth.signIn.title')}
        onPress={() => navigation.dispatch(StackActions.popTo('SignIn'))}
      />
    </View>
  );
}
