import { View } from 'react-native';

/** Dims what lies behind. Not a Pressable, which a browser would give the keyboard's focus. */
export function Backdrop({ onPress }: { onPress: () => void }) {
  return (
    <View
      className="absolute inset-0 bg-scrim"
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => {
        // Or the click that follows a touch lands on whatever the backdrop was covering.
        event.preventDefault();
        onPress();
      }}
    />
  );
}
