import type { Services } from '../context';
import type { Routes } from '../http/router';
import { createInvite, listInvites, revokeInvite } from './invites';
import { mailInvite } from './mail-invite';
import { getMe, listMembers, setWorkingHours, updateMe, updateMember } from './members';

export const teamRoutes = ({ settings, throttle }: Services) =>
  ({
    getMe,
    updateMe,
    listMembers,
    updateMember,
    setWorkingHours,
    listInvites,
    revokeInvite,
    async createInvite(context, input) {
      await throttle?.countAttempt({
        kind: 'inviteMail',
        source: context.company.id,
        email: input.email,
      });
      const invite = await createInvite(context, input);
      await mailInvite(context, invite, settings.PUBLIC_URL);
      return invite;
    },
  }) satisfies Routes;
