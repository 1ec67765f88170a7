import { View } from 'react-native';
import { Text } from './Text';
import { memberColor } from './theme';

interface AvatarProps {
  name: string;
  /** A member's; without one the avatar is neutral. */
  colorIndex?: number;
  size?: number;
}

function initialsOf(name: string) {
  const letters = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}

export function Avatar({ name, colorIndex, size = 40 }: AvatarProps) {
  const { strong, tint } = memberColor(colorIndex);
  const neutral = colorIndex === undefined;
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: neutral ? tint : strong }}
    >
      <Text
        variant="strong"
        tone={neutral ? 'muted' : 'white'}
        allowFontScaling={false}
        style={{ fontSize: Math.round(size * 0.37), lineHeight: size }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}
