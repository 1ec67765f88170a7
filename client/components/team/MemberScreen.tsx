import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/routes';
import { DetailScreen } from '@/components/common/DetailScreen';
import { MemberProfile } from './MemberProfile';

export function MemberScreen({ route }: ScreenProps<'Member'>) {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('team.member')}>
      <MemberProfile id={route.params.id} />
    </DetailScreen>
  );
}
