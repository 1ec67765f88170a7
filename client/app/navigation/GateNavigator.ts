import { GateScreen } from '@/components/plan/GateScreen';
import { GateSettingsScreen } from '@/components/settings/SettingsScreen';
import { createPlainNavigator } from './plain-navigator';

/** All that an expired company can reach. */
export const GateNavigator = createPlainNavigator({
  Plan: { path: 'plan', access: 'member', component: GateScreen },
  Settings: { path: 'settings', access: 'member', component: GateSettingsScreen },
});
