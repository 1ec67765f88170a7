import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './app/App';
import { connect } from './app/connect';
import { apiUrl, bugsnag } from './environment/settings';
import { createCheckoutBilling } from './services/billing/checkout-billing';
import { createBugsnagCrash } from './services/crash/bugsnag-crash';
import { createDevicePush } from './services/push/device-push';

const connection = connect(apiUrl);
const services = {
  ...connection,
  billing: createCheckoutBilling(connection.api),
  push: createDevicePush(),
  crash: createBugsnagCrash(bugsnag),
};

registerRootComponent(() => createElement(App, services));
