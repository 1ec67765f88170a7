import { addressText } from '@nightjar/domain/model/place';
import type { Visit } from '@nightjar/domain/model/visit';
import { findCatch } from '@nightjar/domain/schedule/conflicts';
import { crewOf } from '@nightjar/domain/schedule/diary';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/common/Badge';
import { Banner } from '@/components/common/Banner';
import { dotted } from '@/components/common/dotted';
import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { VisitStatus } from '@/components/service-record/VisitStatus';
import { useMemberLookup } from '@/components/team/queries';
import { useFormat } from '@/i18n/useFormat';
import { KnownContext } from '../moves/useVerdict';

function Fact({ icon, parts }: { icon: IconName; parts: Parameters<typeof dotted> }) {
  const text = dotted(...parts);
  if (!text) return null;
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} color="muted" />
      <Text selectable className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function VisitFacts({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const f = useFormat();
  const memberOf = useMemberLookup();
  const known = use(KnownContext);
  const caught = known && findCatch(known.diary, visit, (id) => memberOf(id)?.active ?? true);

  return (
    <View className="gap-2.5">
      <View className="flex-row gap-1.5">
        <VisitStatus visit={visit} />
        {visit.seriesId && <Badge tone="muted" label={t('schedule.visit.repeats')} />}
      </View>
      {caught && (
        <Banner
          tone="conflict"
          text={t(`schedule.visit.caught.${caught.code}`, {
            name: memberOf(caught.memberId)?.name ?? '',
          })}
        />
      )}
      <Fact icon="schedule" parts={[f.dateLong(visit.startAt), f.visitTime(visit)]} />
      <Fact
        icon="pest-control"
        parts={[visit.serviceType, visit.priceCents !== null && f.money(visit.priceCents)]}
      />
      <Fact
        icon={visit.helperIds.length > 0 ? 'group' : 'person'}
        parts={crewOf(visit).map((id) => memberOf(id)?.name)}
      />
      <Fact icon="place" parts={[visit.siteLabel, addressText(visit)]} />
      <Fact icon="call" parts={[visit.customerPhone]} />
      <Fact icon="vpn-key" parts={[visit.accessNotes]} />
      <Fact icon="notes" parts={[visit.notes]} />
      <Fact icon="event-busy" parts={[visit.status === 'missed' && visit.missedReason]} />
    </View>
  );
}
