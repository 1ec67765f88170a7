import type { Routes } from '../http/router';
import { createInvite, listInvites, revokeInvite } from './invites';
import { getMe, listMembers, setWorkingHours, updateMe, updateMember } from './members';

export const teamRoutes = {
  getMe,
  updateMe,
  listMembers,
  updateMember,
  setWorkingHours,
  listInvites,
  createInvite,
  revokeInvite,
} satisfies Routes;
