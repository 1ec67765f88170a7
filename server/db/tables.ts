/** The tables as queries see them: camel-case names, and instants as ISO strings. */
import type { AttentionKind } from '@nightjar/domain/model/attention';
import type { CatalogEntry, Product, ServiceType } from '@nightjar/domain/model/catalog';
import type { Device } from '@nightjar/domain/api/accounts';
import type { Company } from '@nightjar/domain/model/company';
import type { Customer, Site } from '@nightjar/domain/model/customer';
import type { Invite, Member } from '@nightjar/domain/model/member';
import type { Place } from '@nightjar/domain/model/place';
import type { ServiceRecord, VisitDetail } from '@nightjar/domain/model/record';
import type { Series, SeriesDate } from '@nightjar/domain/model/series';
import type { TimeOff } from '@nightjar/domain/model/time-off';
import type { VisitState } from '@nightjar/domain/model/visit';
import type { TrackedFields, VisitEvent } from '@nightjar/domain/model/visit-event';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

/** A company's rows, where an insert may leave out the `Defaulted` columns. */
type Table<Row, Defaulted extends keyof Row = never> = WithDefaults<
  Row & { companyId: string },
  Defaulted
>;

type WithDefaults<Row, Defaulted extends keyof Row> = {
  [Column in keyof Row]: Column extends Defaulted ? Generated<Row[Column]> : Row[Column];
};

interface RecordLine {
  visitId: string;
  position: number;
  name: string;
}

export interface Tables {
  companies: WithDefaults<
    Company,
    'id' | 'currency' | 'planTerm' | 'subStatus' | 'thirdPartyConsent'
  >;
  users: Table<{ id: string; email: string; passwordHash: string }, 'id'>;
  members: Table<
    Omit<Member, 'workingHours'> & { workingHours: JSONColumnType<Member['workingHours']> },
    'id' | 'active' | 'pushEnabled' | 'remindersEnabled' | 'digestEnabled' | 'changesEnabled'
  >;
  sessions: Table<{ id: string; memberId: string; tokenHash: Buffer; lastUsedAt: string }, 'id'>;
  devices: Table<Device & { memberId: string; sessionId: string }>;
  invites: Table<Invite, 'id'>;
  resetCodes: Table<{ userId: string; codeHash: Buffer; expiresAt: string }>;
  rateLimits: { key: string; points: number; expire: number | null };
  operations: Table<{
    memberId: string;
    call: string;
    id: string;
    inputHash: Buffer;
    answer: JSONColumnType<object | null, undefined>;
    createdAt: string;
  }>;

  customers: Table<Customer, 'id' | 'archived'> &
    Record<'sortName' | 'searchText', GeneratedAlways<string>>;
  sites: Table<Site & { removed: boolean }, 'id' | 'removed'>;

  timeOff: Table<TimeOff, 'id'>;
  series: Table<Series & { nextDate: string | null }, 'id' | 'helperIds'>;
  seriesDates: Table<SeriesDate & { seriesId: string; visitId: string | null }>;
  dismissals: Table<{ kind: AttentionKind; itemId: string; cause: string }>;
  visits: Table<
    VisitState & Place & { technicianNotes: string | null; licenceNumber: string | null },
    'id' | 'helperIds' | 'status' | 'paymentStatus' | 'version'
  >;
  visitCrews: Table<{ visitId: string; memberId: string; during: string }>;
  visitEvents: Table<
    Omit<VisitEvent, 'before' | 'after'> & {
      visitId: string;
      before: JSONColumnType<TrackedFields, string | undefined>;
      after: JSONColumnType<TrackedFields, string | undefined>;
    },
    'id'
  >;

  pests: Table<CatalogEntry, 'id' | 'retired'>;
  techniques: Table<CatalogEntry, 'id' | 'retired'>;
  products: Table<Product, 'id' | 'retired'>;
  serviceTypes: Table<ServiceType, 'id' | 'retired'>;
  visitPests: Table<RecordLine & { pestId: string | null }>;
  visitTechniques: Table<RecordLine & { techniqueId: string }>;
  productUses: Table<RecordLine & VisitDetail['products'][number], 'id'>;
  handedRecords: Table<
    {
      id: string;
      visitId: string;
      memberId: string;
      record: JSONColumnType<ServiceRecord>;
      startedAt: string | null;
      completedAt: string | null;
      handedAt: string;
      resolvedAt: string | null;
    },
    'id'
  >;

  reminders: Table<
    { id: string; visitId: string; memberId: string; sendAt: string; sentAt: string | null },
    'id'
  >;
  digests: Table<{ date: string }>;
  messages: Table<
    {
      id: number;
      memberId: string | null;
      address: string | null;
      kind: 'mail' | 'reminder' | 'announcement' | 'change' | 'digest';
      title: string;
      body: string;
      /** What a mail has room for, below the body. */
      details: string | null;
      visitId: string | null;
      reminderId: string | null;
      dueAt: string;
      expiresAt: string;
      attempts: number;
    },
    'id' | 'attempts'
  >;
}
