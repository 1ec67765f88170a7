import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsWide } from '@/hooks/useIsWide';
import { Body, type BodyProps } from './Body';
import { ConfirmHost } from './ConfirmHost';
import { IconButton } from './IconButton';
import { Inset } from './Inset';
import { Layer } from './Layer';
import { Text } from './Text';

export interface SheetProps extends BodyProps {
  visible?: boolean;
  title: string;
  onClose: () => void;
}

/** Rises from the bottom on a phone, and is a centred dialog where there is room. */
export function Sheet({ visible = true, title, onClose, ...body }: SheetProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  if (!visible) return null;

  return (
    <Layer label={title} centred={isWide} maxWidth={isWide ? 480 : 640} onClose={onClose}>
      <Inset except="top" className="shrink rounded-t-3xl bg-white wide:rounded-3xl">
        <View className={`mt-2.5 h-1 w-16 self-center rounded-full ${isWide ? '' : 'bg-line'}`} />
        <Text role="heading" aria-level={2} variant="title" className="pb-3 pl-5 pr-16 pt-3">
          {title}
        </Text>
        <Body {...body} />
        {/* Last, so that a browser gives the focus to the content first. */}
        <View className="absolute right-3 top-[18px]">
          <IconButton icon="close" variant="quiet" label={t('common.close')} onPress={onClose} />
        </View>
      </Inset>
      <ConfirmHost />
    </Layer>
  );
}
