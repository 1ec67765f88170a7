import type { Device } from '@nightjar/domain/api/accounts';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Push {
  title: string;
  body: string;
  data: { kind: 'reminder' | 'digest' | 'change'; visitId?: string };
}

/** The ways out, handed in by an entry point. One that throws is tried again later. */
export interface Senders {
  sendMail: (mail: Mail) => Promise<void>;
  /** Resolves to whether any of the devices took the push. Left out where there is no relay. */
  sendPush?: (devices: readonly Device[], push: Push) => Promise<boolean>;
}

/** A refusal that no later try would change. */
export class Undeliverable extends Error {}
