import { calls, type CallName, type Input, type Output } from '@nightjar/domain/api/calls';
import { isRead } from '@nightjar/domain/api/define';
import { useMutation, useQueryClient, type UseMutationOptions } from '@tanstack/react-query';
import { isRefusal } from '@/services/errors';
import { invalidateTopics } from './invalidate-topics';
import { useServices } from './useServices';

/** A write, after which every query on its topics refreshes. Offline it fails at once. */
export function useApiMutation<Name extends CallName, Context = unknown>(
  name: Name,
  options?: Omit<UseMutationOptions<Output<Name>, Error, Input<Name>, Context>, 'mutationFn'>,
) {
  const { api } = useServices();
  const queryClient = useQueryClient();

  function refresh() {
    const call = calls[name];
    if (!isRead(call)) void invalidateTopics(queryClient, { topics: call.topics });
  }

  async function mutationFn(input: Input<Name>): Promise<Output<Name>> {
    try {
      const output = await api[name](input);
      refresh();
      return output;
    } catch (error) {
      // A conflict shows that what we hold is stale, and a lost answer may hide a save.
      if (!isRefusal(error, 'invalid', 'unauthenticated')) refresh();
      throw error;
    }
  }

  return useMutation({ mutationKey: [name], mutationFn, ...options });
}
