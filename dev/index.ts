import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/App';
import { connect } from '@/app/connect';
import { apiUrl, bugsnag } from '@/environment/settings';
import { createBugsnagCrash } from '@/services/crash/bugsnag-crash';
import { createLocalBilling } from './app/local-billing';
import { createLocalPush } from './app/local-push';

const connection = connect(apiUrl);
const services = {
  ...connection,
  billing: createLocalBilling(connection),
  push: createLocalPush(),
  crash: createBugsnagCrash(bugsnag),
};

// For the browser's console: `localPush.fire({ visitId, tapped: true })`.
Object.assign(globalThis, { localPush: services.push });

registerRootComponent(() => createElement(App, services));
