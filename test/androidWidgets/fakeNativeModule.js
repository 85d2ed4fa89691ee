import { NativeModules } from 'react-native';

/** The widget library reads its native module once, so import this file before the library. */
export const fakeNativeModule = { finishWidgetConfiguration: jest.fn() };

NativeModules.AndroidWidget = fakeNativeModule;
