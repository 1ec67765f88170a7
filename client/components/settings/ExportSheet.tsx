import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { Sheet } from '@/components/common/Sheet';
import { Spinner } from '@/components/common/Spinner';
import { exportNames } from '@/services/files/share-export';
import { useExport } from './queries';

export function ExportSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { mutate: exportFile, isPending, variables } = useExport();
  const running = isPending ? variables : undefined;

  return (
    <Sheet title={t('settings.export.title')} onClose={onClose}>
      <Button
        large
        icon="folder-zip"
        label={t('settings.export.everything')}
        busy={running === 'everything'}
        onPress={() => exportFile('everything')}
      />
      <Section title={t('settings.export.one')}>
        <View>
          {exportNames.map((kind) => (
            <ListRow
              key={kind}
              className="-mx-3"
              title={t(`settings.export.kinds.${kind}`)}
              trailing={running === kind ? <Spinner /> : <Icon name="download" color="muted" />}
              onPress={() => exportFile(kind)}
            />
          ))}
        </View>
      </Section>
    </Sheet>
  );
}
