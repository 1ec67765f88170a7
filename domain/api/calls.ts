import { accountCalls } from './accounts';
import { catalogCalls } from './catalogs';
import { customerCalls } from './customers';
import type { Call, CallInput, CallOutput, CleanCallInput } from './define';
import { ownerCalls } from './owner';
import { planningCalls } from './planning';
import { recordCalls } from './records';
import { teamCalls } from './team';
import { visitCalls } from './visits';

/** The whole API. Routes, checks, the OpenAPI page and the app's client all derive from it. */
export const calls = {
  ...accountCalls,
  ...teamCalls,
  ...customerCalls,
  ...visitCalls,
  ...planningCalls,
  ...recordCalls,
  ...catalogCalls,
  ...ownerCalls,
};

export type Calls = typeof calls;
export type CallName = keyof Calls;
export type Input<Name extends CallName> = CallInput<Calls[Name]>;
export type CleanInput<Name extends CallName> = CleanCallInput<Calls[Name]>;
export type Output<Name extends CallName> = CallOutput<Calls[Name]>;

export type Api = { [Name in CallName]: (input: Input<Name>) => Promise<Output<Name>> };

/** Builds an `Api` on one function that can send any call. */
export const createApi = (send: (call: Call, input: object) => Promise<unknown>) =>
  Object.fromEntries(
    Object.entries(calls).map(([name, call]) => [name, (input: object) => send(call, input)]),
  ) as Api;
