/** Simulates input that comes from the operating system instead of the app's own views. */
import { jest } from '@jest/globals';
import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { findByRole, pressElement } from './app';

/** Opens the date or time field named `fieldName` and picks `utcTime` in the system picker. */
export async function pickDateTime(fieldName: RegExp, utcTime: string) {
  const timestamp = Date.parse(utcTime);
  if (Platform.OS === 'android') mockAndroidDialogDateChange(new Date(timestamp));
  await pressElement(fieldName);
  if (Platform.OS === 'android') return;
  fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', { nativeEvent: { timestamp } });
  await pressElement('Done');
}

/** Waits for the signed-in app to start, then delivers the link `nightjar://<path>` to it. */
export async function openLink(path: string) {
  await findByRole('heading', 'Today');
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  await act(async () => listener({ url: `nightjar://${path}` }));
}

/** Presses Android's hardware Back button, or the header's Back button on iOS. */
export async function pressBack() {
  if (Platform.OS === 'ios') return pressElement('Back');
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
