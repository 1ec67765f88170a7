import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface SegmentedProps<Value> {
  label: string;
  options: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  className?: string;
}

export function Segmented<Value>(props: SegmentedProps<Value>) {
  const { label, options, value, onChange, className = '' } = props;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-full border border-line bg-white px-1 ${className}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="-my-px min-h-11 flex-auto rounded-full py-[5px]"
          >
            <View
              className={`grow items-center justify-center rounded-full ${options.length > 3 ? 'px-2' : 'px-4'} ${isSelected ? 'bg-ink' : ''}`}
            >
              <Text
                variant="strong"
                tone={isSelected ? 'white' : 'ink'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
