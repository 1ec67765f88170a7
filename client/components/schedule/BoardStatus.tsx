import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { Spinner } from '@/components/common/Spinner';
import { useOnline } from '@/hooks/useOnline';
import { useSession } from '@/hooks/useSession';
import { BoardSkeleton } from './BoardSkeleton';

interface Props {
  isLoaded: boolean;
  isEmpty: boolean;
  error: Error | null;
  retry: () => void;
  children: ReactNode;
}

function NobodyTakesVisits() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTeam = {
    label: t('schedule.nobody.action'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Team' }),
  };
  return (
    <EmptyState
      picture="people"
      title={t('schedule.nobody.title')}
      message={t('schedule.nobody.message')}
      action={useSession().member.role === 'admin' ? openTeam : undefined}
    />
  );
}

function Failure({ error, retry }: Pick<Props, 'error' | 'retry'>) {
  const { t } = useTranslation();
  if (useOnline()) return <ErrorState error={error} onRetry={retry} />;
  return (
    <EmptyState
      picture="offline"
      title={t('errors.offlineTitle')}
      message={t('errors.offlineUncached')}
    />
  );
}

/** Once shown, the board stays under whatever is said of another day, and so keeps its scroll. */
export function BoardStatus({ isLoaded, isEmpty, error, retry, children }: Props) {
  const [wasLoaded, setWasLoaded] = useState(isLoaded);
  if (isLoaded && !wasLoaded) setWasLoaded(true);
  if (isEmpty) return <NobodyTakesVisits />;

  return (
    <>
      {wasLoaded ? children : !error && <BoardSkeleton />}
      {!isLoaded && (wasLoaded || error) && (
        <View className={`absolute inset-0 justify-center ${error ? 'bg-white' : 'bg-white/50'}`}>
          {error ? <Failure error={error} retry={retry} /> : <Spinner />}
        </View>
      )}
    </>
  );
}
