import type { Input } from '@nightjar/domain/api/calls';
import { toIso } from '@nightjar/domain/time/dates';
import { useNavigation } from '@react-navigation/native';
import { useHasScheduledVisits, useUpdateMember } from './queries';

/** Saves a member. If that leaves their upcoming visits with nobody, it leads on to moving them. */
export function useSaveMember() {
  const navigation = useNavigation();
  const update = useUpdateMember();
  const hasScheduledVisits = useHasScheduledVisits();

  async function save(changes: Input<'updateMember'>) {
    await update.mutateAsync(changes);
    if (changes.active !== false && changes.takesVisits !== false) return;
    const ahead = { technicianId: changes.id, from: toIso(Date.now()) };
    if (await hasScheduledVisits(ahead)) navigation.navigate('MoveVisits', ahead);
  }
  return { save, busy: update.isPending };
}
