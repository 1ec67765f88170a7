import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsWide } from '@/hooks/useIsWide';
import { Body, type BodyProps } from './Body';
import { IconButton } from './IconButton';
import { Inset } from './Inset';
import { Layer } from './Layer';
import { Text } from './Text';

export interface SheetProps extends BodyProps {
  visible?: boolean;
  title: string;
  onClose: () => void;
}

/** A bottom sheet on a narrow screen, a centred dialog on a wide one. */
export function Sheet({ visible = true, title, onClose, ...body }: SheetProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  if (!visible) return null;

  return (
    <Layer label={title} centred={isWide} maxWidth={isWide ? 480 : 640} onClose={onClose}>
      {(swipeHandlers) => (
        <Inset
          except="top"
          disabled={isWide}
          className="shrink rounded-t-3xl bg-white wide:rounded-3xl"
        >
          <View
            className={isWide ? '' : 'web:touch-none web:select-none'}
            {...(!isWide && swipeHandlers)}
          >
            <View
              className={`mt-2.5 h-1 w-16 self-center rounded-full ${isWide ? '' : 'bg-line'}`}
            />
            <Text role="heading" aria-level={2} variant="title" className="pb-3 pl-5 pr-16 pt-3">
              {title}
            </Text>
          </View>
          <Body {...body} />
          {/* Rendered last, so that a browser focuses the content first. */}
          <View className="absolute right-3 top-[18px]">
            <IconButton icon="close" variant="quiet" label={t('common.close')} onPress={onClose} />
          </View>
        </Inset>
      )}
    </Layer>
  );
}
