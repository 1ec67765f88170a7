import type { Routes } from '../http/router';
import { createTimeOff, deleteTimeOff, listTimeOff } from './actions';

export const timeOffRoutes = { listTimeOff, createTimeOff, deleteTimeOff } satisfies Routes;
