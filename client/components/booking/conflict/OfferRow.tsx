import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';

interface Props {
  label: string;
  note?: string;
  onPress: () => void;
}

/** A way out of a clash that takes one tap. */
export function OfferRow({ label, note, onPress }: Props) {
  return (
    <Touchable
      onPress={onPress}
      className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3 rounded-3xl border border-line bg-white px-4 py-2"
    >
      <Text variant="strong" className="shrink">
        {label}
      </Text>
      {note ? (
        <Text variant="smallStrong" tone="muted">
          {note}
        </Text>
      ) : null}
    </Touchable>
  );
}
