import type { TrackedFields, VisitEvent } from '@nightjar/domain/model/visit-event';
import { changedFields, type EditableField } from '@nightjar/domain/schedule/edits';
import { useTranslation } from 'react-i18next';
import { dotted } from '@/components/common/dotted';
import { useMemberLookup } from '@/components/team/queries';
import { useFormat } from '@/i18n/useFormat';

/** Puts an entry of a visit's history into words: who did what, and a line for each change. */
export function useEventWords() {
  const { t } = useTranslation();
  const f = useFormat();
  const memberOf = useMemberLookup();
  const nameOf = (id?: string) => memberOf(id)?.name ?? t('history.someone');

  /** Customer, site and notes are only said to have changed. */
  const values = (fields: TrackedFields): Partial<Record<EditableField, string>> => ({
    technicianId: nameOf(fields.technicianId),
    helperIds: fields.helperIds?.map(nameOf).join(', ') || t('history.none'),
    startAt: fields.startAt && f.dateTime(fields.startAt),
    durationMin: f.duration(fields.durationMin ?? 0),
    serviceType: fields.serviceType,
    priceCents: fields.priceCents == null ? t('history.none') : f.money(fields.priceCents),
    paymentStatus: fields.paymentStatus && t(`terms.payment.${fields.paymentStatus}`),
  });

  function formatDetails({ kind, before, after }: VisitEvent) {
    const [oldValues, newValues] = [values(before), values(after)];
    if (kind === 'booked') {
      const crew = [after.technicianId, ...(after.helperIds ?? [])].map(nameOf).join(', ');
      return after.startAt ? [dotted(newValues.startAt, newValues.durationMin, crew)] : [];
    }
    return changedFields(before, after).map((name) => {
      const [field, from, to] = [t(`history.field.${name}`), oldValues[name], newValues[name]];
      return from && to ? t('history.fromTo', { field, from, to }) : t('history.edited', { field });
    });
  }

  function headline({ kind, memberId, after }: VisitEvent) {
    const isMove = kind === 'changed' && (after.startAt ?? after.technicianId) !== undefined;
    return t(`history.kind.${isMove ? 'moved' : kind}`, {
      name: memberId ? nameOf(memberId) : t('common.appName'),
    });
  }

  return { headline, formatDetails };
}
