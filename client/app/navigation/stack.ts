import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { Platform } from 'react-native';
import type { StackParams } from '../routes';

export const Stack = createStackNavigator<StackParams>();

// Without `flex`, a card grows with its content in a browser and nothing in it scrolls.
export const stackOptions: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

/** A side panel fades in. A full-screen panel is pushed like a page, with iOS's back swipe. */
export const getPanelOptions = (isWide: boolean): StackNavigationOptions =>
  isWide
    ? { presentation: 'transparentModal', gestureEnabled: false }
    : {
        presentation: 'transparentModal',
        animation: Platform.select({ ios: 'slide_from_right', android: 'fade_from_bottom' }),
      };
