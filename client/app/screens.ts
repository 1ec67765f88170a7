import { CustomerFormScreen } from '@/components/customers/CustomerFormScreen';
import { CustomerScreen } from '@/components/customers/CustomerScreen';
import { CustomersScreen } from '@/components/customers/CustomersScreen';
import { FindTimeScreen } from '@/components/booking/FindTimeScreen';
import { VisitFormScreen } from '@/components/booking/VisitFormScreen';
import { MoreScreen } from '@/components/more/MoreScreen';
import { PlanScreen } from '@/components/plan/PlanScreen';
import { VisitScreen } from '@/components/service-record/VisitScreen';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { TodayScreen } from '@/components/today/TodayScreen';
import { createLazyScreen } from './navigation/lazy-screen';
import type { StackScreens, TabScreens } from './navigation/screen-entry';

const ScheduleScreen = createLazyScreen(
  async () => (await import('@/components/schedule/ScheduleScreen')).ScheduleScreen,
);
const CatalogsScreen = createLazyScreen(
  async () => (await import('@/components/catalogs/CatalogsScreen')).CatalogsScreen,
);
const TeamScreen = createLazyScreen(
  async () => (await import('@/components/team/TeamScreen')).TeamScreen,
);
const MemberScreen = createLazyScreen(
  async () => (await import('@/components/team/MemberScreen')).MemberScreen,
);
const WorkingHoursScreen = createLazyScreen(
  async () => (await import('@/components/team/WorkingHoursScreen')).WorkingHoursScreen,
);
const TimeOffFormScreen = createLazyScreen(
  async () => (await import('@/components/team/TimeOffFormScreen')).TimeOffFormScreen,
);
const ReportsScreen = createLazyScreen(
  async () => (await import('@/components/reports/ReportsScreen')).ReportsScreen,
);
const MoveVisitsScreen = createLazyScreen(
  async () => (await import('@/components/move-visits/MoveVisitsScreen')).MoveVisitsScreen,
);
const AttentionScreen = createLazyScreen(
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
