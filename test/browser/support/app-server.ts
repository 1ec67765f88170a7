import assert from 'node:assert/strict';
import { startDevServer } from '@nightjar/dev/server/dev-server';
import type { Outbox } from '@nightjar/dev/server/memory-senders';
import type { Company } from '@nightjar/domain/model/company';
import { connectApi } from '../../support/client';
import { createDatabase } from '../../support/database';

/** A dev server as a test sees it: over HTTP only. */
export function reachServer({ appUrl, apiUrl }: { appUrl: string; apiUrl: string }) {
  async function callDev(path: string, body?: object) {
    const response = await fetch(
      new URL(`/dev/${path}`, apiUrl),
      body && {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
      },
    );
    assert.ok(response.ok, `/dev/${path} answered ${response.status}`);
    return response.json();
  }

  return {
    appUrl,
    origin: apiUrl,
    api: (token?: string) => connectApi(apiUrl, token),
    outbox: () => callDev('outbox') as Promise<Outbox>,
    setClock: (now: string) => callDev('clock', { now }),
    setPlan: (companyId: string, plan: Pick<Company, 'subStatus' | 'planTerm'>) =>
      callDev('plan', { companyId, ...plan }),
  };
}

export type AppServer = ReturnType<typeof reachServer>;

/** Lends `use` a dev server on a database of its own, serving the web app in `webRoot`. */
export async function withOwnServer(webRoot: string, use: (server: AppServer) => Promise<void>) {
  const database = await createDatabase();
  try {
    const { origin, stop } = await startDevServer({ databaseUrl: database.url, webRoot });
    await use(reachServer({ appUrl: origin, apiUrl: origin })).finally(stop);
  } finally {
    await database.drop();
  }
}
