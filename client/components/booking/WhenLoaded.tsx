import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FormScreen } from '@/components/common/FormScreen';
import { QueryView } from '@/components/common/QueryView';
import { Skeleton } from '@/components/common/Skeleton';

interface Props {
  title: string;
  queries: readonly UseQueryResult[];
  children: ReactNode;
}

/** Holds a form back, behind an empty frame, until its first values are known. */
export function WhenLoaded({ title, queries, children }: Props) {
  const pendingQuery = queries.find(({ data }) => data === undefined);
  if (!pendingQuery) return children;
  return (
    <FormScreen title={title}>
      <QueryView query={pendingQuery} skeleton={<Skeleton className="" />}>
        {() => null}
      </QueryView>
    </FormScreen>
  );
}
