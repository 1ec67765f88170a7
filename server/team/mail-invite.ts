import { limits } from '@nightjar/domain/limits';
import type { Invite } from '@nightjar/domain/model/member';
import type { Context } from '../context';
import { queueMail } from '../mail/queue-mail';

const roleWords = { admin: 'an admin', scheduler: 'a scheduler', technician: 'a technician' };

export function mailInvite(context: Context, { code, email, role }: Invite, publicUrl: string) {
  const { company, member } = context;
  return queueMail(context, {
    companyId: company.id,
    to: email,
    subject: `Join ${company.name} on Nightjar`,
    text: [
      `${member.name} has invited you to join ${company.name} on Nightjar as ${roleWords[role]}.`,
      `Join here: ${publicUrl}/join?code=${code}&email=${encodeURIComponent(email)}`,
      `Or open the app and enter this email address with the invite code ${code}`,
      `The invite lasts ${limits.inviteDays} days.`,
    ].join('\n\n'),
  });
}
