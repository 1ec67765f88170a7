import type { Visit } from '@nightjar/domain/model/visit';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { ContactActions } from '@/components/common/ContactActions';
import { dotted } from '@/components/common/dotted';
import { Text } from '@/components/common/Text';
import { useTakeStep } from '@/components/service-record/queries';
import { VisitBriefing } from '@/components/service-record/VisitBriefing';
import { useFormat } from '@/i18n/useFormat';
import { SidePanel } from './SidePanel';

export function CurrentActions({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const takeStep = useTakeStep();
  const isStarted = visit.status === 'in_progress';

  async function openVisit() {
    if (!isStarted) await takeStep(visit, { kind: 'start' });
    navigation.navigate('Visit', { id: visit.id });
  }

  return (
    <View className="w-full max-w-[400px]">
      <ContactActions phone={visit.customerPhone} place={visit}>
        <Button
          label={t(isStarted ? 'today.continue' : 'visit.start')}
          onPress={openVisit}
          className="grow"
        />
      </ContactActions>
    </View>
  );
}

export function CurrentPanel({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const f = useFormat();
  return (
    <SidePanel title={t(visit.status === 'in_progress' ? 'today.underWay' : 'today.upNext')}>
      <View className="gap-3 px-4">
        <View className="gap-0.5">
          <Text variant="heading">{visit.customerName}</Text>
          <Text tone="muted">{dotted(f.visitTime(visit), visit.serviceType)}</Text>
        </View>
        <VisitBriefing visit={visit} />
      </View>
    </SidePanel>
  );
}
