import { Platform } from 'react-native';

// Babel would inline this, but expo-router is not transformed.
process.env.EXPO_OS = Platform.OS;

// React keeps this clock when Jest's fake one replaces it. The preset's mock function would retain
// every call, and React captures up to 10,000 stack traces for each second that it advances.
performance.now = () => 0;

// Each worklet captures a stack trace whenever it is created, and Jest raises the limit to 100.
Error.stackTraceLimit = 15;

// Installs the mocks of gesture-handler and worklets before a test imports either.
jest.requireActual('expo-router/testing-library');

// Its Reanimated mock lacks the shared-value listeners that swipeable rows use.
jest.dontMock('react-native-reanimated');
