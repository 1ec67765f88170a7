import { View } from 'react-native';

interface BackdropProps {
  /** Dims by half as much, so that the covered screen stays readable. */
  light?: boolean;
  onPress: () => void;
}

/** Dims what lies behind. Not a Pressable, which a browser would give the keyboard's focus. */
export function Backdrop({ light, onPress }: BackdropProps) {
  return (
    <View
      className={`absolute inset-0 bg-scrim ${light ? 'opacity-50' : ''}`}
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => {
        // Or the click that follows a touch lands on whatever the backdrop was covering.
        event.preventDefault();
        onPress();
      }}
    />
  );
}
