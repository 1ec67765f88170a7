import { describeChange, type VisitChange } from '@nightjar/domain/schedule/changes';
import { toIso } from '@nightjar/domain/time/dates';
import { sql } from 'kysely';
import type { CompanyContext } from '../context';

export interface StoreOptions {
  /** For the server's own guesses, which must not get in the way of work sent from offline. */
  keepVersion?: boolean;
}

/** Saves the visits and a line of history for each, in one statement however many they are. */
export async function storeChanges(
  { db, now, company, member }: CompanyContext,
  changes: readonly VisitChange[],
  { keepVersion }: StoreOptions,
) {
  const rows = changes.map((change) => ({
    ...change.after,
    ...describeChange(change),
    version: (change.before?.version ?? 0) + (keepVersion ? 0 : 1),
  }));
  await sql`
    with change as (
      select * from json_to_recordset(${JSON.stringify(rows)}) as given (
        id uuid, "customerId" uuid, "siteId" uuid, "technicianId" uuid, "helperIds" uuid[],
        "startAt" timestamptz, "durationMin" integer, "serviceType" text, status text, notes text,
        "priceCents" integer, "paymentStatus" text, "startedAt" timestamptz,
        "completedAt" timestamptz, "missedReason" text, "seriesId" uuid, "rebookedFromId" uuid,
        version integer, kind text, before jsonb, after jsonb)
    ), saved as (
      insert into visits (
        company_id, id, customer_id, site_id, technician_id, helper_ids, start_at, duration_min,
        service_type, status, notes, price_cents, payment_status, started_at, completed_at,
        missed_reason, series_id, rebooked_from_id, version)
      select ${company.id}, id, "customerId", "siteId", "technicianId", "helperIds", "startAt",
        "durationMin", "serviceType", status, notes, "priceCents", "paymentStatus", "startedAt",
        "completedAt", "missedReason", "seriesId", "rebookedFromId", version
      from change
      on conflict (company_id, id) do update set
        customer_id = excluded.customer_id, site_id = excluded.site_id,
        technician_id = excluded.technician_id, helper_ids = excluded.helper_ids,
        start_at = excluded.start_at, duration_min = excluded.duration_min,
        service_type = excluded.service_type, status = excluded.status, notes = excluded.notes,
        price_cents = excluded.price_cents, payment_status = excluded.payment_status,
        started_at = excluded.started_at, completed_at = excluded.completed_at,
        missed_reason = excluded.missed_reason, series_id = excluded.series_id,
        version = excluded.version
    )
    insert into visit_events (company_id, visit_id, member_id, at, kind, before, after)
    select ${company.id}, id, ${member?.id ?? null}, ${toIso(now)}, kind, before, after
    from change`.execute(db);
}
