import { AttentionPill } from '@/components/attention/AttentionPill';
import { Button, type Action } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { useIsWide } from '@/hooks/useIsWide';

/** Omit `addVisit` while the empty state offers the same action. */
export function OfficeShortcuts({ addVisit }: { addVisit?: Action }) {
  const isWide = useIsWide();
  return (
    <>
      <AttentionPill compact={!isWide} />
      {addVisit && isWide && <Button icon="add" {...addVisit} />}
      {addVisit && !isWide && <IconButton icon="add" variant="outline" {...addVisit} />}
    </>
  );
}
