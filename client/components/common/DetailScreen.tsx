import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Body, type BodyProps } from './Body';
import { Header, type HeaderProps } from './Header';
import { Inset } from './Inset';

export function DetailScreen({ title, onBack, right, ...body }: HeaderProps & BodyProps) {
  // The keyboard covers the bottom inset, so that padding counts towards the keyboard's height.
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      className="flex-1 bg-white"
    >
      <Inset className="flex-1">
        <Header title={title} onBack={onBack} right={right} />
        <Body hasDivider {...body} />
      </Inset>
    </KeyboardAvoidingView>
  );
}
