import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { FormError } from '@/components/common/FormError';
import { FormFooter } from '@/components/common/FormFooter';
import { useOnline } from '@/hooks/useOnline';
import { UnreachableError } from '@/services/errors';
import { ReviewNotice } from './ReviewNotice';
import type { DraftProps } from './useVisitForm';

/** The two buttons, under whatever must be read before pressing Save. */
export function VisitFooter({ draft: { form, saved, booked, review, repeats } }: DraftProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const unanswered = form.error instanceof UnreachableError;
  const explained = unanswered && (!online || booked);
  const book = repeats.active ? 'booking.bookPlan' : 'booking.book';
  const action = saved ? 'common.save' : book;

  return (
    <View className="flex-1 gap-3">
      {review && saved && <ReviewNotice review={review} visit={saved} />}
      {!online && <Banner tone="warning" icon="cloud-off" text={t('booking.offline')} />}
      {unanswered && booked && <Banner tone="done" text={t('booking.alreadyBooked')} />}
      <FormError error={form.formState.errors.notifyCustomer?.message} />
      <View className="flex-row">
        <FormFooter
          form={explained ? { ...form, error: undefined } : form}
          submitLabel={t(unanswered && !explained ? 'common.retry' : action)}
          onCancel={() => navigation.goBack()}
        />
      </View>
    </View>
  );
}
