import type { ComponentProps } from 'react';
import { useIsWide } from '@/hooks/useIsWide';
import { type Action, Button } from './Button';
import { Fab } from './Fab';
import { TabScreen } from './TabScreen';

type ListScreenProps = ComponentProps<typeof TabScreen> & { add?: Action | false };

/** A tab whose main action adds to its list: by the title when wide, else under the thumb. */
export function ListScreen({ add, actions, children, ...frame }: ListScreenProps) {
  const isWide = useIsWide();
  return (
    <TabScreen
      {...frame}
      actions={
        <>
          {actions}
          {add && isWide && <Button icon="add" {...add} />}
        </>
      }
    >
      {children}
      {add && !isWide && <Fab {...add} />}
    </TabScreen>
  );
}
