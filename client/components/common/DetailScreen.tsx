import { KeyboardAvoidingView } from 'react-native';
import { Body, type BodyProps } from './Body';
import { Header, type HeaderProps } from './Header';
import { Inset } from './Inset';

export function DetailScreen({ title, onBack, right, ...body }: HeaderProps & BodyProps) {
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-white">
      <Inset className="flex-1">
        <Header title={title} onBack={onBack} right={right} />
        <Body {...body} />
      </Inset>
    </KeyboardAvoidingView>
  );
}
