import type { Routes } from '../http/router';
import { cancelDeletion, requestDeletion, updateCompany } from './actions';

export const companyRoutes = { updateCompany, requestDeletion, cancelDeletion } satisfies Routes;
