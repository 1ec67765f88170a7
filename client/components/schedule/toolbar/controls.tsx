import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Segmented } from '@/components/common/Segmented';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import type { Period } from '../usePeriod';

export function DateTitle({ text, onPress }: { text: string; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <View role="heading">
      <Touchable
        aria-label={`${text}, ${t('schedule.goToDate')}`}
        onPress={onPress}
        className="min-h-11 max-w-full flex-row items-center self-start rounded-lg"
      >
        <Text variant="title" numberOfLines={1} className="shrink">
          {text}
        </Text>
        <Icon name="expand-more" size={24} />
      </Touchable>
    </View>
  );
}

export function Stepper({
  period: { view, stepPeriod },
  children,
}: {
  period: Period;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon="chevron-left"
        label={t(`schedule.previous.${view}`)}
        onPress={() => stepPeriod(-1)}
      />
      {children}
      <IconButton
        icon="chevron-right"
        label={t(`schedule.next.${view}`)}
        onPress={() => stepPeriod(1)}
      />
    </>
  );
}

export function TodayButton({
  period: { today, go },
  className,
}: {
  period: Period;
  className?: string;
}) {
  const { t } = useTranslation();
  return (
    <Button
      variant="outline"
      label={t('common.today')}
      className={className}
      onPress={() => go({ date: today })}
    />
  );
}

export function ViewSwitch({ period: { view, setView } }: { period: Period }) {
  const { t } = useTranslation();
  const options = (['day', 'week'] as const).map((value) => ({
    value,
    label: t(`schedule.view.${value}`),
  }));
  return (
    <Segmented label={t('schedule.view.label')} options={options} value={view} onChange={setView} />
  );
}
