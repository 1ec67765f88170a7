import * as z from 'zod';
import * as account from '../model/account';
import { orRequired } from '../model/fields';
import { member, ownChanges } from '../model/member';
import { defineCalls } from './define';

const opensSession = {
  method: 'POST',
  access: 'public',
  output: account.session,
  topics: [],
} as const;

const device = z.object({
  token: z.string(orRequired()).regex(/^[ -~]{1,2000}$/),
  platform: z.enum(['ios', 'android', 'web'], orRequired()),
});
export type Device = z.infer<typeof device>;

export const accountCalls = defineCalls({
  signUp: {
    summary: 'Create a company and its first admin',
    ...opensSession,
    path: '/auth/sign-up',
    input: account.signUp,
    creates: true,
  },
  signIn: { summary: 'Sign in', ...opensSession, path: '/auth/sign-in', input: account.signIn },
  acceptInvite: {
    summary: 'Join a company with an invite code',
    ...opensSession,
    path: '/auth/accept-invite',
    input: account.acceptInvite,
    creates: true,
  },
  forgotPassword: {
    summary: 'Email a code for a new password, if the address has an account',
    method: 'POST',
    path: '/auth/forgot-password',
    access: 'public',
    input: account.forgotPassword,
    topics: [],
  },
  resetPassword: {
    summary: 'Set a new password with the emailed code, ending all other sessions',
    ...opensSession,
    path: '/auth/reset-password',
    input: account.resetPassword,
  },
  signOut: {
    summary: 'End this session',
    method: 'POST',
    path: '/auth/sign-out',
    access: 'member',
    whenExpired: true,
    topics: [],
  },
  getMe: {
    summary: 'The signed-in member and their company',
    method: 'GET',
    path: '/me',
    access: 'member',
    output: account.identity,
    topics: ['members', 'company'],
  },
  updateMe: {
    summary: 'Change your own name or notification preferences',
    method: 'PATCH',
    path: '/me',
    access: 'member',
    input: ownChanges,
    output: member,
    whenExpired: true,
    topics: ['members'],
  },
  registerDevice: {
    summary: 'Receive pushes on this device until the session ends',
    method: 'POST',
    path: '/devices',
    access: 'member',
    input: device,
    output: device,
    creates: true,
    whenExpired: true,
    topics: [],
  },
});
