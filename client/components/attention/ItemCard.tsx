import type { AttentionItem } from '@nightjar/domain/model/attention';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlaceWords } from '@/components/booking/usePlaceWords';
import { Button, type ButtonProps } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { dotted } from '@/components/common/dotted';
import { Text } from '@/components/common/Text';
import { useDismiss } from './useDismiss';

interface Props {
  item: AttentionItem;
  /** What is wrong, where the heading above does not say it all. */
  note?: string;
  fix: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
  children?: ReactNode;
}

const subjectOf = (item: AttentionItem) =>
  item.kind === 'unplaced' ? { ...item.series, ...item, addressLine: null } : item.visit;

export function ItemCard({ item, note, fix, children }: Props) {
  const { t } = useTranslation();
  const words = usePlaceWords();
  const subject = subjectOf(item);
  const { dismiss, busy } = useDismiss(item, subject.customerName);

  const buttons = (
    <View className="flex-row gap-2">
      <Button variant="outline" className="flex-1" {...fix} />
      <Button
        variant="quiet"
        label={t(item.kind === 'unplaced' ? 'attention.skip' : 'attention.dismiss')}
        busy={busy}
        onPress={dismiss}
      />
    </View>
  );
  return (
    <Card aria-label={subject.customerName} footer={buttons}>
      <Text variant="strong">{subject.customerName}</Text>
      <Text>{words.place(subject)}</Text>
      <Text variant="small" tone="muted">
        {dotted(subject.serviceType, subject.addressLine)}
      </Text>
      {note ? (
        <Text variant="smallStrong" tone="warning" className="pt-1">
          {note}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}
