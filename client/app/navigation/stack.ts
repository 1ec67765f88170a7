import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { StackParams } from '../routes';

export const Stack = createStackNavigator<StackParams>();

// Without `flex`, a card grows with its content in a browser and nothing in it scrolls.
export const stackOptions: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };
