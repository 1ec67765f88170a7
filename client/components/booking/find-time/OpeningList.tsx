import type { Opening } from '@nightjar/domain/model/opening';
import { dateOfVisit } from '@nightjar/domain/planning/free-time';
import { addDays } from '@nightjar/domain/time/dates';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { useCustomer } from '@/components/customers/queries';
import { useMemberLookup } from '@/components/team/queries';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/i18n/useToday';
import type { OpeningCriteria } from './openings-search';

interface Props {
  criteria: OpeningCriteria;
  onPick: (opening: Opening) => void;
}

function OpeningCard({ opening, criteria, onPick }: Props & { opening: Opening }) {
  const { t } = useTranslation();
  const f = useFormat();
  const member = useMemberLookup()(opening.technicianId);
  const usualId = useCustomer(criteria.customerId).data?.usualTechnicianId;
  if (!member) return null;

  const { startAt, travelMin } = opening;
  const time = f.visitTime({ startAt, durationMin: criteria.durationMin });
  const name = member.id === usualId ? t('booking.find.usual', { name: member.name }) : member.name;
  const drive =
    travelMin !== null &&
    t(travelMin > 0 ? 'booking.find.drive' : 'booking.find.noDrive', {
      length: f.duration(travelMin),
    });
  const spoken = t('booking.find.opening', { day: f.dateLong(startAt), time, name });

  return (
    <Card onPress={() => onPick(opening)} aria-label={drive ? `${spoken}, ${drive}` : spoken}>
      <View className="flex-row items-center gap-3">
        <Avatar name={member.name} colorIndex={member.colorIndex} size={36} />
        <View className="flex-1">
          <Text variant="strong">{time}</Text>
          <Text variant="small" tone="muted">
            {name}
          </Text>
        </View>
        {drive && (
          <Text variant="small" tone="muted">
            {drive}
          </Text>
        )}
      </View>
    </Card>
  );
}

/** Openings in the order given, with a heading wherever the day changes. */
export function OpeningList({ openings, ...props }: Props & { openings: readonly Opening[] }) {
  const { t } = useTranslation();
  const f = useFormat();
  const today = useToday();
  const dates = openings.map((opening) => dateOfVisit(opening, f.zone));

  function heading(opening: Opening) {
    const date = dateOfVisit(opening, f.zone);
    const day = f.dateLong(date);
    if (date === today) return t('booking.find.today', { day });
    return date === addDays(today, 1) ? t('booking.find.tomorrow', { day }) : day;
  }

  return (
    <View role="group" aria-label={t('booking.find.openings')} className="gap-2">
      {openings.map((opening, index) => (
        <Fragment key={opening.technicianId + opening.startAt}>
          {dates[index] !== dates[index - 1] && (
            <Text variant="smallStrong" tone="muted" className={index > 0 ? 'mt-2 px-1' : 'px-1'}>
              {heading(opening)}
            </Text>
          )}
          <OpeningCard {...props} opening={opening} />
        </Fragment>
      ))}
    </View>
  );
}
