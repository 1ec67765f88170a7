import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/routes';
import { initialValues } from './form/initial-values';
import { VisitEditor } from './form/VisitEditor';
import { useSourceVisit } from './queries';
import { useDefaults } from './useDefaults';
import { WhenLoaded } from './WhenLoaded';

export function VisitFormScreen({ route: { params = {} } }: ScreenProps<'VisitForm'>) {
  const { t } = useTranslation();
  const { defaults, queries } = useDefaults();
  const sourceId = params.visitId ?? params.sourceId;
  const source = useSourceVisit(sourceId);
  const purpose = params.visitId ? 'edit' : (params.as ?? 'new');
  const title = t(`booking.title.${purpose}`);
  const makesUp = purpose === 'rebook' && source.data?.status === 'missed';

  return (
    <WhenLoaded title={title} queries={sourceId ? [source, ...queries] : queries}>
      <VisitEditor
        key={JSON.stringify(params)}
        title={title}
        initial={initialValues(params, source.data, defaults)}
        visit={purpose === 'edit' ? source.data : undefined}
        rebookedFromId={makesUp ? sourceId : undefined}
      />
    </WhenLoaded>
  );
}
