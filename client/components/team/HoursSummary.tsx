import type { Member } from '@nightjar/domain/model/member';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/i18n/useFormat';
import { inOrder, periodsOn, weekdaysFrom } from './week-edits';

export function HoursSummary({ member }: { member: Member }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const edit = () => navigation.navigate('WorkingHours', { memberId: member.id });

  return (
    <Section
      title={t('team.hours.title')}
      action={<Button variant="quiet" label={t('team.hours.edit')} onPress={edit} />}
    >
      <Card aria-label={t('team.hours.title')}>
        {weekdaysFrom(format.firstWeekday).map((weekday) => {
          const hours = inOrder(periodsOn(member.workingHours, weekday))
            .map(({ start, end }) => format.clockRange(start, end))
            .join(', ');
          return (
            <View key={weekday} className="flex-row gap-3 py-1">
              <Text tone="muted" className="min-w-10">
                {format.weekday(weekday, 'short')}
              </Text>
              <Text tone={hours ? 'ink' : 'muted'} className="flex-1">
                {hours || t('team.hours.off')}
              </Text>
            </View>
          );
        })}
      </Card>
    </Section>
  );
}
