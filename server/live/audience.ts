import { LIVE_SIGNED_OUT, type LiveMessage } from '@nightjar/domain/api/live';
import type { Role } from '@nightjar/domain/model/member';
import { isOffice } from '@nightjar/domain/rights';
import type { WebSocket } from 'ws';
import { validSessions } from '../auth/sessions';
import type { Context, PublicContext } from '../context';
import { anyOf } from '../db/any-of';
import type { Notice } from './publish';

interface Viewer {
  socket: WebSocket;
  sessionId: string;
  memberId: string;
  role: Role;
}

const tell = ({ socket }: Viewer, message: LiveMessage) => socket.send(JSON.stringify(message));

/** The signed-in live connections of this process. */
export class Audience {
  readonly #byCompany = new Map<string, Set<Viewer>>();

  join(socket: WebSocket, { company, member, sessionId }: Context) {
    const viewer = { socket, sessionId, memberId: member.id, role: member.role };
    const viewers = this.#byCompany.get(company.id) ?? new Set();
    this.#byCompany.set(company.id, viewers.add(viewer));
    socket.once('close', () => {
      viewers.delete(viewer);
      if (viewers.size === 0) this.#byCompany.delete(company.id);
    });
    tell(viewer, { type: 'ready' });
  }

  deliver({ companyId, hint, memberIds }: Notice) {
    for (const viewer of this.#viewers(companyId)) {
      if (!memberIds || isOffice(viewer.role) || memberIds.includes(viewer.memberId)) {
        tell(viewer, { type: 'changed', ...hint });
      }
    }
  }

  tellAll(message: LiveMessage) {
    for (const viewer of this.#viewers()) tell(viewer, message);
  }

  /** Drops those whose session has ended and notes changed roles, in one company or in all. */
  async review(context: PublicContext, companyId?: string) {
    const viewers = this.#viewers(companyId);
    if (viewers.length === 0) return;
    const valid = await validSessions(context)
      .select(['s.id', 'm.role'])
      .where('s.id', '=', anyOf(viewers.map(({ sessionId }) => sessionId)))
      .execute();
    const roles = new Map(valid.map(({ id, role }) => [id, role]));
    for (const viewer of viewers) {
      const role = roles.get(viewer.sessionId);
      if (!role) {
        viewer.socket.close(LIVE_SIGNED_OUT);
      } else if (role !== viewer.role) {
        viewer.role = role;
        tell(viewer, { type: 'ready' });
      }
    }
  }

  #viewers(companyId?: string): Viewer[] {
    if (companyId) return [...(this.#byCompany.get(companyId) ?? [])];
    return [...this.#byCompany.values()].flatMap((viewers) => [...viewers]);
  }
}
