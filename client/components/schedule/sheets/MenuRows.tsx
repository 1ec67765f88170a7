import type { IconName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';

export interface MenuRow {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** A row with nothing to do is left out. */
  action?: false | (() => void);
}

/** Rows that close their sheet and lead elsewhere. */
export const MenuRows = ({ rows, onClose }: { rows: MenuRow[]; onClose: () => void }) =>
  rows.map(
    ({ action, ...row }) =>
      action && (
        <ListRow
          key={row.title}
          {...row}
          onPress={() => {
            onClose();
            action();
          }}
        />
      ),
  );
