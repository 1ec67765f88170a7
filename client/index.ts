import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './app/App';
import { connect } from './app/connect';
import { apiUrl, bugsnag } from './environment/settings';
import { createCheckoutBilling } from './services/billing/checkout-billing';
import { createBugsnagCrash } from './services/crash/bugsnag-crash';

const connection = connect(apiUrl);
const services = {
  ...connection,
  billing: createCheckoutBilling(connection.api),
  crash: createBugsnagCrash(bugsnag),
};

registerRootComponent(() => createElement(App, services));
