import { CatalogsScreen } from '@/components/catalogs/CatalogsScreen';
import { CustomerFormScreen } from '@/components/customers/CustomerFormScreen';
import { CustomerScreen } from '@/components/customers/CustomerScreen';
import { CustomersScreen } from '@/components/customers/CustomersScreen';
import { FindTimeScreen } from '@/components/booking/FindTimeScreen';
import { VisitFormScreen } from '@/components/booking/VisitFormScreen';
import { MoreScreen } from '@/components/more/MoreScreen';
import { PlanScreen } from '@/components/plan/PlanScreen';
import { ScheduleScreen } from '@/components/schedule/ScheduleScreen';
import { VisitScreen } from '@/components/service-record/VisitScreen';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { MemberScreen } from '@/components/team/MemberScreen';
import { TeamScreen } from '@/components/team/TeamScreen';
import { TimeOffFormScreen } from '@/components/team/TimeOffFormScreen';
import { WorkingHoursScreen } from '@/components/team/WorkingHoursScreen';
import { TodayScreen } from '@/components/today/TodayScreen';
import { onDemand, type StackScreens, type TabScreens } from './navigation/screen-entry';

const ReportsScreen = onDemand(
  async () => (await import('@/components/reports/ReportsScreen')).ReportsScreen,
);
const MoveVisitsScreen = onDemand(
  async () => (await import('@/components/move-visits/MoveVisitsScreen')).MoveVisitsScreen,
);
const AttentionScreen = onDemand(
  async () => (await import('@/components/attention/AttentionScreen')).AttentionScreen,
);

/** Titles are in `i18n/en/screens.ts`; the order and icons of tabs in `navigation/menu.ts`. */
export const tabScreens: TabScreens = {
  Customers: { path: 'customers', access: 'member', component: CustomersScreen },
  Schedule: { path: 'schedule', access: 'member', component: ScheduleScreen },
  Today: { path: '', access: 'member', component: TodayScreen },
  Reports: { path: 'reports', access: 'admin', component: ReportsScreen },
  Catalogs: { path: 'catalogs', access: 'admin', component: CatalogsScreen },
  Team: { path: 'team', access: 'office', component: TeamScreen },
  Settings: { path: 'settings', access: 'member', component: SettingsScreen },
  More: { path: 'more', access: 'member', component: MoreScreen },
};

export const stackScreens: StackScreens = {
  Customer: { path: 'customers/:id', access: 'member', component: CustomerScreen },
  CustomerForm: {
    path: 'customers/form',
    access: 'office',
    panel: true,
    component: CustomerFormScreen,
  },
  Member: { path: 'team/:id', access: 'office', component: MemberScreen },
  WorkingHours: {
    path: 'team/:memberId/hours',
    access: 'office',
    panel: true,
    component: WorkingHoursScreen,
  },
  TimeOffForm: { path: 'time-off', access: 'office', panel: true, component: TimeOffFormScreen },
  VisitForm: { path: 'book', access: 'office', panel: true, component: VisitFormScreen },
  FindTime: { path: 'find-time', access: 'office', panel: true, component: FindTimeScreen },
  MoveVisits: { path: 'move-visits', access: 'office', panel: true, component: MoveVisitsScreen },
  Attention: { path: 'attention', access: 'office', panel: true, component: AttentionScreen },
  Plan: { path: 'plan', access: 'member', component: PlanScreen },
  Visit: { path: 'visits/:id', access: 'member', component: VisitScreen },
};
