import { durationMin } from '@nightjar/domain/model/fields';
import type { Opening } from '@nightjar/domain/model/opening';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/routes';
import { FormScreen } from '@/components/common/FormScreen';
import { CustomerField, type Whose } from './fields/CustomerField';
import { DurationField } from './fields/DurationField';
import { ServiceField } from './fields/ServiceField';
import { OpeningsFinder } from './find-time/OpeningsFinder';
import { serviceValues, type Service } from './service-values';
import { useDefaults } from './useDefaults';
import { WhenLoaded } from './WhenLoaded';

/** "When can you come?" Works before the caller has a name, and better after. */
export function FindTimeScreen({ route, navigation }: ScreenProps<'FindTime'>) {
  const { t } = useTranslation();
  const { defaults, queries } = useDefaults();
  const customerId = route.params?.customerId ?? '';
  const [customerSite, setCustomerSite] = useState<Whose>({ customerId, siteId: null });
  const [selectedService, setService] = useState<Service>();
  const service = selectedService ?? serviceValues(defaults.catalog, defaults.usualService);
  const title = t('booking.find.title');

  const openVisitForm = ({ technicianId, startAt }: Opening) =>
    navigation.replace('VisitForm', {
      technicianId,
      startAt,
      serviceType: service.serviceType,
      durationMin: service.durationMin,
      ...(customerSite.customerId && { customerId: customerSite.customerId }),
      ...(customerSite.siteId && { siteId: customerSite.siteId }),
    });

  return (
    <WhenLoaded title={title} queries={queries}>
      <FormScreen title={title}>
        <CustomerField value={customerSite} onChange={setCustomerSite} />
        <View className="flex-row gap-3">
          <ServiceField className="flex-1" value={service} onChange={setService} />
          <DurationField
            value={service.durationMin}
            error={durationMin.safeParse(service.durationMin).error?.issues[0]?.message}
            onChange={(minutes) => setService({ ...service, durationMin: minutes ?? NaN })}
          />
        </View>
        <OpeningsFinder
          criteria={{ ...customerSite, durationMin: service.durationMin }}
          technicianId={route.params?.technicianId}
          from={route.params?.date}
          onPick={openVisitForm}
        />
      </FormScreen>
    </WhenLoaded>
  );
}
