import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface InsetProps extends ViewProps {
  /** The edge that something else already keeps clear, such as a tab bar. */
  except?: 'top' | 'bottom';
  /** For content that touches no edge of the screen. */
  disabled?: boolean;
}

/** Keeps its content clear of the status bar, the notch and the home bar. */
export function Inset({ except, disabled, ...props }: InsetProps) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const padding = {
    paddingTop: except === 'top' ? 0 : top,
    paddingBottom: except === 'bottom' ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return <View style={disabled ? undefined : padding} {...props} />;
}
