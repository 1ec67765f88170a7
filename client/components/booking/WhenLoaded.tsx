import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FormScreen } from '@/components/common/FormScreen';
import { QueryView } from '@/components/common/QueryView';

interface Props {
  title: string;
  queries: readonly UseQueryResult[];
  children: ReactNode;
}

/** Holds a form back, behind an empty frame, until its first values are known. */
export function WhenLoaded({ title, queries, children }: Props) {
  const lacking = queries.find(({ data }) => data === undefined);
  if (!lacking) return children;
  return (
    <FormScreen title={title}>
      <QueryView query={lacking}>{() => null}</QueryView>
    </FormScreen>
  );
}
