import type { AttentionItem } from '@nightjar/domain/model/attention';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlaceWords } from '@/components/booking/usePlaceWords';
import { Button, type ButtonProps } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ContactActions } from '@/components/common/ContactActions';
import { dotted } from '@/components/common/dotted';
import { Text } from '@/components/common/Text';
import { useDismiss } from './useDismiss';

interface Props {
  item: AttentionItem;
  /** Details of the problem that the group heading does not give. */
  note?: string;
  /** Adds a Call button, for an item whose fix starts with calling the customer. */
  phone?: string | null;
  fix: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
  children?: ReactNode;
}

const getSubject = (item: AttentionItem) =>
  item.kind === 'unplaced' ? { ...item.series, ...item, addressLine: null } : item.visit;

export function ItemCard({ item, note, phone, fix, children }: Props) {
  const { t } = useTranslation();
  const words = usePlaceWords();
  const subject = getSubject(item);
  const { dismiss, busy } = useDismiss(item, subject.customerName);

  const buttons = (
    <View className="flex-row flex-wrap gap-2">
      <Button variant="outline" {...fix} />
      <ContactActions phone={phone} />
      <Button
        variant="quiet"
        className="-mr-1.5 ml-auto"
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
      {phone ? (
        <Text selectable variant="small" tone="muted">
          {phone}
        </Text>
      ) : null}
      {note ? (
        <Text variant="smallStrong" tone="warning" className="pt-1">
          {note}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}
