import type { Routes } from '../http/router';
import { createCustomer } from './change-customers';

export const customerRoutes = { createCustomer } satisfies Routes;
