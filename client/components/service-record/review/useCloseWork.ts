import { useNavigation } from '@react-navigation/native';
import { useFieldWork } from '../offline/field-work';

/** Takes a visit's draft and steps off the device, and leaves its page. */
export function useCloseWork(visitId: string) {
  const { drafts, outbox } = useFieldWork();
  const navigation = useNavigation();

  return async () => {
    await drafts.set(visitId, null);
    await outbox.remove(visitId);
    if (navigation.isFocused()) navigation.goBack();
  };
}
