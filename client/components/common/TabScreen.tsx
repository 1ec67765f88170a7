import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BackButton } from './Header';
import { Inset } from './Inset';
import { Text } from './Text';

interface TabScreenProps {
  /** Text, or a control that stands in its place. */
  title: ReactNode;
  subtitle?: string;
  leading?: ReactNode;
  actions?: ReactNode;
  /** Lies on the page, between the title and the sheet. */
  above?: ReactNode;
  back?: boolean;
  onBack?: () => void;
  children: ReactNode;
}

export function TabScreen(props: TabScreenProps) {
  const { title, subtitle, leading, actions, above, back, onBack, children } = props;
  return (
    <Inset except="bottom" className="flex-1 bg-page">
      <View className="gap-3 px-4 pb-3 pt-4 wide:px-5">
        <View className="min-h-11 flex-row items-center gap-2">
          {back && <BackButton onPage onBack={onBack} />}
          {leading}
          <View className="flex-1">
            {typeof title === 'string' ? (
              <Text role="heading" variant="title" numberOfLines={1}>
                {title}
              </Text>
            ) : (
              title
            )}
            {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
          </View>
          {actions}
        </View>
        {above}
      </View>
      <View className="flex-1 overflow-hidden rounded-t-3xl bg-white wide:mx-5">{children}</View>
    </Inset>
  );
}
