import '../global.css';
import '@/i18n/setup';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/services';
import type { AppStore } from '@/store/store';
import { NewReleaseNotice } from './NewReleaseNotice';
import { Root } from './Root';

export function App({ store, ...given }: Services & { store: AppStore }) {
  const [services] = useState(given);
  return (
    <SafeAreaProvider>
      <Provider store={store}>
        <ServicesContext value={services}>
          <StatusBar style="dark" />
          <NewReleaseNotice />
          <Root />
        </ServicesContext>
      </Provider>
    </SafeAreaProvider>
  );
}
