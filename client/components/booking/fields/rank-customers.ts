import type { Customer } from '@nightjar/domain/model/customer';

const collator = new Intl.Collator(undefined, { sensitivity: 'base' });

const splitWords = (text: string) => text.split(/[\s-]+/);

const hasPrefix = (word: string, prefix: string) =>
  collator.compare(word.slice(0, prefix.length), prefix) === 0;

/** Moves customers whose name has a word starting with each word of `query` ahead of the rest. */
export function rankCustomers<C extends Pick<Customer, 'name'>>(
  customers: readonly C[],
  query: string,
) {
  const nameMatches = customers.filter(({ name }) =>
    splitWords(query).every((prefix) => splitWords(name).some((word) => hasPrefix(word, prefix))),
  );
  return [...new Set([...nameMatches, ...customers])];
}
