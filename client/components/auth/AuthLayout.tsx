import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { Inset } from '@/components/common/Inset';
import { Text } from '@/components/common/Text';
import { useIsWide } from '@/hooks/useIsWide';
import { Pitch } from './Pitch';
import { Wordmark } from './Wordmark';

interface AuthLayoutProps {
  title: string;
  intro: string;
  /** The way to the other forms. */
  footer: ReactNode;
}

export function AuthLayout({ title, intro, footer, children }: PropsWithChildren<AuthLayoutProps>) {
  const isWide = useIsWide();

  return (
    <Inset className="flex-1 flex-row bg-white">
      {isWide && <Pitch />}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow items-center justify-center p-6"
        >
          <View className="w-full max-w-[400px] gap-4">
            <Wordmark size={40} />
            <View className="mb-1 mt-3 gap-1">
              <Text variant="title" role="heading">
                {title}
              </Text>
              <Text tone="muted">{intro}</Text>
            </View>
            {children}
            <View className="mt-2 border-t border-line pt-4">{footer}</View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Inset>
  );
}
