import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { View } from 'react-native';
import { useIsWide } from '@/hooks/useIsWide';
import { Backdrop } from './Backdrop';
import type { BodyProps } from './Body';
import { confirmDiscard } from './confirm-discard';
import { DetailScreen } from './DetailScreen';
import { FormFooter, type FormStatus } from './FormFooter';
import type { HeaderProps } from './Header';
import { usePanelFocus } from './usePanelFocus';

export const SIDE_PANEL_WIDTH = 480;

interface FormScreenProps extends HeaderProps, BodyProps {
  form?: FormStatus;
  submitLabel?: string;
}

/** The frame of a `transparentModal` route: the whole screen on a phone, else a side panel. */
export function FormScreen({ form, submitLabel, footer, ...screen }: FormScreenProps) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const close = () => navigation.goBack();
  const panel = usePanelFocus(close);

  usePreventRemove(form?.dirty ?? false, ({ data }) => {
    void confirmDiscard(() => navigation.dispatch(data.action));
  });

  const pills = form && <FormFooter form={form} submitLabel={submitLabel} onCancel={close} />;
  return (
    <View className="flex-1 items-end">
      {isWide && <Backdrop light onPress={close} />}
      <View
        ref={panel}
        role="dialog"
        aria-label={screen.title}
        tabIndex={-1}
        className="w-full flex-1 overflow-hidden web:outline-none wide:rounded-l-3xl"
        style={isWide && { maxWidth: SIDE_PANEL_WIDTH }}
      >
        <DetailScreen {...screen} footer={footer ?? pills} />
      </View>
    </View>
  );
}
