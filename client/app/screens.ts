import { MoreScreen } from '@/components/more/MoreScreen';
import { PlanScreen } from '@/components/plan/PlanScreen';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { onDemand, type StackScreens, type TabScreens } from './navigation/screen-entry';

const ReportsScreen = onDemand(
  async () => (await import('@/components/reports/ReportsScreen')).ReportsScreen,
);

/** Titles are in `i18n/en/screens.ts`; the order and icons of tabs in `navigation/menu.ts`. */
export const tabScreens: TabScreens = {
  Reports: { path: 'reports', access: 'admin', component: ReportsScreen },
  Settings: { path: 'settings', access: 'member', component: SettingsScreen },
  More: { path: 'more', access: 'member', component: MoreScreen },
};

export const stackScreens: StackScreens = {
  Plan: { path: 'plan', access: 'member', component: PlanScreen },
};
