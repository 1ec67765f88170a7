import type { ComponentProps } from 'react';
import { FormScreen } from './FormScreen';
import { QueryView } from './QueryView';
import { Skeleton } from './Skeleton';

type FormLoaderProps<Data> = ComponentProps<typeof QueryView<Data>> & { title: string };

/** Holds a form's place until what it edits has loaded. Once open, no failed refresh closes it. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return (
    <FormScreen title={title}>
      <QueryView query={query} skeleton={<Skeleton className="" />}>
        {children}
      </QueryView>
    </FormScreen>
  );
}
