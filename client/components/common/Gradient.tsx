import { LinearGradient } from 'expo-linear-gradient';
import { cssInterop } from 'nativewind';
import type { ViewProps } from 'react-native';
import { colors } from './theme';

cssInterop(LinearGradient, { className: 'style' });

export function Gradient(props: ViewProps) {
  return (
    <LinearGradient
      colors={[colors.brand, colors['brand-end']]}
      start={[0, 0.5]}
      end={[1, 0.5]}
      {...props}
    />
  );
}
