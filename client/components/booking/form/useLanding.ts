import type { Occurrence } from '@nightjar/domain/model/series';
import type { Visit } from '@nightjar/domain/model/visit';
import { dateOfVisit } from '@nightjar/domain/planning/free-time';
import { isMove } from '@nightjar/domain/schedule/changes';
import { getFocusedRouteNameFromRoute, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/routes';
import { toast } from '@/components/common/toast';
import { useFormat } from '@/i18n/useFormat';
import { usePlaceWords } from '../usePlaceWords';

/** Closes the form and shows where the work landed: on the schedule, or one tap away from it. */
export function useLanding() {
  const { t } = useTranslation();
  const f = useFormat();
  const words = usePlaceWords();
  const navigation = useNavigation<ScreenProps<'VisitForm'>['navigation']>();

  function land(message: string, landed?: Pick<Occurrence, 'startAt' | 'visitId'>) {
    const params = landed && { date: dateOfVisit(landed, f.zone), visitId: landed.visitId };
    const show = () =>
      navigation.navigate('Tabs', { screen: 'Schedule', params, merge: true }, { pop: true });
    const beneath = navigation.getState().routes.at(-2);
    if (!beneath || getFocusedRouteNameFromRoute(beneath) === 'Schedule') {
      show();
      toast(message);
    } else {
      navigation.goBack();
      toast(message, { label: t('booking.saved.show'), onPress: show });
    }
  }

  function visit(after: Visit, before?: Visit) {
    const edit = before && isMove({ before, after }) ? 'moved' : 'changed';
    const facts = { customer: after.customerName, place: words.place(after) };
    land(t(`booking.saved.${before ? edit : 'booked'}`, facts), { ...after, visitId: after.id });
  }

  function series(occurrences: readonly Occurrence[], kind: 'plan' | 'following') {
    const booked = occurrences.filter(({ clash }) => !clash);
    const waiting = occurrences.length - booked.length;
    const [first] = booked;
    const sentences = [
      first &&
        t(`booking.saved.${kind}`, { count: booked.length, when: f.dateTime(first.startAt) }),
      waiting > 0 && t('booking.saved.waiting', { count: waiting }),
    ];
    land(sentences.filter(Boolean).join('. '), first);
  }

  return { visit, series };
}
