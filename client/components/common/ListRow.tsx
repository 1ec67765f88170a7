import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a row that can be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
  selected?: boolean;
  className?: string;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, leading, trailing, onPress, selected, className = '' } = props;
  const row = `min-h-14 flex-row items-center gap-3 rounded-2xl px-3 py-2 ${className}`;
  const content = (
    <>
      {leading}
      {icon && (
        <View className="h-10 w-10 items-center justify-center rounded-full bg-muted-tint">
          <Icon name={icon} color="muted" />
        </View>
      )}
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" color="muted" />)}
    </>
  );
  if (!onPress) return <View className={row}>{content}</View>;
  return (
    <Touchable
      onPress={onPress}
      aria-current={selected}
      className={`${row} ${selected ? 'bg-brand-tint' : 'web:hover:bg-page'}`}
    >
      {content}
    </Touchable>
  );
}
