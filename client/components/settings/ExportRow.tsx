import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/ListRow';
import { ExportSheet } from './ExportSheet';

export function ExportRow() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        className="-mx-3"
        icon="download"
        title={t('settings.export.title')}
        subtitle={t('settings.export.hint')}
        onPress={() => setOpen(true)}
      />
      {open && <ExportSheet onClose={() => setOpen(false)} />}
    </>
  );
}
