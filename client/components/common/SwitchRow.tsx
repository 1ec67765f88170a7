import { Platform, Switch, View } from 'react-native';
import { colors } from './theme';
import { ToggleLabel, type ToggleProps } from './ToggleLabel';

// A browser draws the thumb wider than the track, where a white one would vanish into the sheet.
const look = Platform.select<object>({
  web: {
    thumbColor: colors.muted,
    activeThumbColor: colors['brand-end'],
    trackColor: { false: colors.line, true: colors.line },
    style: { height: 24 },
  },
  default: {
    thumbColor: colors.white,
    trackColor: { false: colors.line, true: colors['brand-end'] },
  },
});

export function SwitchRow(props: ToggleProps) {
  const { label, value, onChange, disabled, className = '' } = props;
  return (
    <View className={`min-h-11 flex-row items-center gap-3 ${className}`}>
      <ToggleLabel {...props} />
      <Switch
        // The native Switch ignores `aria-label`.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        {...look}
      />
    </View>
  );
}
