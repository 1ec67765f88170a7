import { setTimeout as sleep } from 'node:timers/promises';
import { groupBy } from '@nightjar/domain/group-by';
import type { FastifyBaseLogger } from 'fastify';
import type { Services } from '../context';
import { deliver } from './deliver';
import { claimMessages, removeMessage, retryLater, type Message } from './outbox';
import { Undeliverable, type Senders } from './senders';

const AT_ONCE = 8;
const POLL_MS = 1000;

/** Empties the outbox. Any number of couriers can work on one database. */
export function createCourier(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  senders: Senders,
  log: Pick<FastifyBaseLogger, 'warn'>,
) {
  const context = () => ({ db, now: clock() });
  const stopping = new AbortController();
  let lastRound: Promise<unknown> = Promise.resolve();

  async function attempt(message: Message) {
    try {
      await deliver(context(), senders, message);
    } catch (err) {
      const { id: messageId, companyId, kind, attempts } = message;
      const retry = !(err instanceof Undeliverable);
      log.warn({ err, messageId, companyId, kind, attempts, retry }, 'message not delivered');
      if (retry) return retryLater(context(), message);
    }
    return removeMessage(context(), message);
  }

  async function attemptInOrder(messages: Message[]) {
    for (const message of messages) await attempt(message);
  }

  async function round() {
    while (!stopping.signal.aborted) {
      const messages = await claimMessages(context(), AT_ONCE);
      if (messages.length === 0) return;
      const byRecipient = groupBy(messages, ({ memberId, address }) => memberId ?? address);
      await Promise.all([...byRecipient.values()].map(attemptInOrder));
    }
  }

  /** Rounds take turns, so when this resolves all that was due at the call has had its try. */
  function deliverDue() {
    const next = lastRound.then(round);
    lastRound = next.catch(() => undefined);
    return next;
  }

  return {
    deliverDue,
    async keepDelivering() {
      while (!stopping.signal.aborted) {
        await deliverDue().catch((err: unknown) => log.warn({ err }, 'outbox out of reach'));
        await sleep(POLL_MS, undefined, { ref: false });
      }
    },
    /** Waits for the messages in hand. */
    async stop() {
      stopping.abort();
      await lastRound;
    },
  };
}

export type Courier = ReturnType<typeof createCourier>;
