/** Enables NativeWind's native runtime, which is otherwise off when `NODE_ENV` is `test`. */
import { beforeEach } from '@jest/globals';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

setupAllComponents();

beforeEach(() => registerCSS(process.env[`NATIVE_CSS_${Platform.OS}`], { inlineRem: 16 }));
