import type { Routes } from '../http/router';
import { createCustomer, updateCustomer } from './change-customers';
import { deleteCustomer } from './delete-customer';
import { getCustomer } from './get-customer';
import { listCustomers } from './list-customers';
import { listCustomerHistory } from './list-history';
import { createSite, deleteSite, updateSite } from './sites';

export const customerRoutes = {
  listCustomers,
  createCustomer,
  getCustomer,
  updateCustomer,
  deleteCustomer,
  listCustomerHistory,
  createSite,
  updateSite,
  deleteSite,
} satisfies Routes;
