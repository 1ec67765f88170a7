import * as z from 'zod';
import { id, instant } from '../model/fields';
import { invite, member, memberChanges, newInvite } from '../model/member';
import { newTimeOff, timeOff } from '../model/time-off';
import { workingHours } from '../model/working-hours';
import { defineCalls, listOf } from './define';

export const teamCalls = defineCalls({
  listMembers: {
    summary: 'All members by name, deactivated ones too',
    method: 'GET',
    path: '/members',
    access: 'member',
    output: listOf(member),
    topics: ['members'],
  },
  updateMember: {
    summary: 'Change, deactivate or reactivate a member',
    method: 'PATCH',
    path: '/members/:id',
    access: 'admin',
    input: memberChanges,
    output: member,
    topics: ['members'],
  },
  setWorkingHours: {
    summary: "Replace a member's weekly working hours",
    method: 'PUT',
    path: '/members/:id/hours',
    access: 'office',
    input: z.object({ workingHours }),
    output: member,
    topics: ['members'],
  },
  listInvites: {
    summary: 'Invites that can still be accepted',
    method: 'GET',
    path: '/invites',
    access: 'admin',
    output: listOf(invite),
    topics: ['members'],
  },
  createInvite: {
    summary: 'Invite someone by email',
    method: 'POST',
    path: '/invites',
    access: 'admin',
    input: newInvite,
    output: invite,
    creates: true,
    topics: ['members'],
  },
  revokeInvite: {
    summary: 'Withdraw an invite',
    method: 'DELETE',
    path: '/invites/:id',
    access: 'admin',
    output: invite,
    topics: ['members'],
  },
  listTimeOff: {
    summary: 'Time off and company holidays that overlap [from, to); a technician sees their own',
    method: 'GET',
    path: '/time-off',
    access: 'member',
    input: z.object({ from: instant, to: instant, memberId: id }).partial(),
    output: listOf(timeOff),
    topics: ['timeOff'],
  },
  createTimeOff: {
    summary: 'Add time off or a company holiday; visits under it stay and need attention',
    method: 'POST',
    path: '/time-off',
    access: 'office',
    input: newTimeOff,
    output: timeOff,
    creates: true,
    topics: ['timeOff'],
  },
  deleteTimeOff: {
    summary: 'Remove time off or a company holiday',
    method: 'DELETE',
    path: '/time-off/:id',
    access: 'office',
    output: timeOff,
    topics: ['timeOff'],
  },
});
