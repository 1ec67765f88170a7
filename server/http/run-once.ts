import { invalid } from '@nightjar/domain/api/errors';
import { problems } from '@nightjar/domain/problems';
import { toIso } from '@nightjar/domain/time/dates';
import { sha256 } from '../auth/sha256';
import type { Context } from '../context';

/**
 * Runs a write, or repeats its first answer if its `operationId` has been seen. The claim is part
 * of the write's transaction: a twin that arrives meanwhile waits on the key, and a refused write
 * leaves no claim behind.
 */
export async function runOnce(
  { db, now, member }: Context,
  call: string,
  input: { operationId?: string; version?: number },
  write: () => Promise<unknown>,
) {
  if (input.operationId === undefined) return write();
  const key = { companyId: member.companyId, memberId: member.id, call, id: input.operationId };
  // A sender that has reloaded the visit in between resends the same work with a newer version.
  const inputHash = sha256(JSON.stringify({ ...input, version: undefined }));

  const { numInsertedOrUpdatedRows: claimed } = await db
    .insertInto('operations')
    .values({ ...key, inputHash, createdAt: toIso(now) })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  if (claimed) {
    const answer = await write();
    await db
      .updateTable('operations')
      .set({ answer: JSON.stringify(answer ?? null) })
      .where((eb) => eb.and(key))
      .execute();
    return answer;
  }

  const first = await db
    .selectFrom('operations')
    .select(['inputHash', 'answer'])
    .where((eb) => eb.and(key))
    .executeTakeFirstOrThrow();
  if (!first.inputHash.equals(inputHash)) throw invalid({ operationId: problems.operationReused });
  return first.answer ?? undefined;
}
