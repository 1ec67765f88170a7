import type { Input } from '@nightjar/domain/api/calls';
import { useNavigation } from '@react-navigation/native';
import { useHasScheduledVisits, useStartOfToday, useUpdateMember } from './queries';

/** `saveMember` opens Move visits if the member is no longer bookable but has scheduled visits. */
export function useSaveMember() {
  const navigation = useNavigation();
  const mutation = useUpdateMember();
  const hasScheduledVisits = useHasScheduledVisits();
  const from = useStartOfToday();

  async function saveMember(changes: Input<'updateMember'>) {
    await mutation.mutateAsync(changes);
    if (changes.active !== false && changes.takesVisits !== false) return;
    const technicianId = changes.id;
    if (await hasScheduledVisits({ technicianId, from })) {
      navigation.navigate('MoveVisits', { technicianId, step: 'review' });
    }
  }
  return { saveMember, isPending: mutation.isPending };
}
