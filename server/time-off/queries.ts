import { toIso } from '@nightjar/domain/time/dates';
import type { Span } from '@nightjar/domain/time/spans';
import type { CompanyContext } from '../context';

export const selectTimeOff = ({ db, company }: CompanyContext) =>
  db.selectFrom('timeOff').selectAll().where('companyId', '=', company.id).orderBy('startAt');

/** Everyone's time off, and the company's holidays, that overlap `span`. */
export const timeOffDuring = (context: CompanyContext, span: Span) =>
  selectTimeOff(context)
    .where('endAt', '>', toIso(span.start))
    .where('startAt', '<', toIso(span.end))
    .execute();
