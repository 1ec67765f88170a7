import * as z from 'zod';
import { limits } from '../limits';
import { problems } from '../problems';
import { company, timeZone } from './company';
import { code, email, name, orRequired } from './fields';
import { member } from './member';

const password = z.string(orRequired()).max(limits.passwordLength.max, problems.passwordLength);
const newPassword = password.min(limits.passwordLength.min, problems.passwordLength);

/** A code as people copy it: in any case, with spaces or dashes. */
const typedCode = code
  .overwrite((value) => value.replace(/[\s-]/g, '').toUpperCase())
  .min(1, problems.required);

export const signUp = z.object({ name, email, password: newPassword, companyName: name, timeZone });
export const signIn = z.object({ email, password: password.min(1, problems.required) });
export const acceptInvite = z.object({ code: typedCode, name, email, password: newPassword });
export const forgotPassword = z.object({ email });
export const resetPassword = z.object({ email, code: typedCode, password: newPassword });

export const identity = z.object({ member, company });
export type Identity = z.infer<typeof identity>;

export const session = identity.extend({ token: z.string() });
export type Session = z.infer<typeof session>;
