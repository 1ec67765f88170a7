import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Body } from './Body';
import { Button } from './Button';
import { getPendingConfirmation, subscribeToConfirmations } from './confirm';
import { Icon } from './Icon';
import { Layer } from './Layer';
import { Text } from './Text';

/** Renders the dialog of the pending `confirm` call. */
export function ConfirmHost() {
  const { t } = useTranslation();
  const pending = useSyncExternalStore(subscribeToConfirmations, getPendingConfirmation);
  if (!pending) return null;

  const { title, message, danger, icon = danger ? 'warning-amber' : 'help-outline' } = pending;
  const buttons = (
    <>
      <Button
        large
        variant="outline"
        className="flex-auto"
        label={pending.cancelLabel ?? t('common.cancel')}
        onPress={() => pending.resolve(false)}
      />
      <Button
        large
        variant={danger ? 'danger' : 'gradient'}
        className="flex-auto"
        label={pending.confirmLabel}
        onPress={() => pending.resolve(true)}
      />
    </>
  );
  return (
    <Layer centred label={title} maxWidth={400} onClose={() => pending.resolve(false)}>
      {() => (
        <View className="shrink rounded-3xl bg-white pt-5">
          <Body footer={buttons}>
            <View className="items-center gap-2">
              <View
                className={`mb-1 rounded-full p-3 ${danger ? 'bg-conflict-tint' : 'bg-brand-tint'}`}
              >
                <Icon name={icon} size={28} color={danger ? 'conflict' : 'brand-deep'} />
              </View>
              <Text role="heading" aria-level={2} variant="heading" className="text-center">
                {title}
              </Text>
              {message ? (
                <Text tone="muted" className="text-center">
                  {message}
                </Text>
              ) : null}
            </View>
          </Body>
        </View>
      )}
    </Layer>
  );
}
