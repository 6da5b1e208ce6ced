import { Platform } from 'react-native';

// Babel would inline this, but expo-router is not transformed.
process.env.EXPO_OS = Platform.OS;

// The preset's `performance.now` is a mock function, which would retain React's millions of calls.
performance.now = Date.now;

// Installs the mocks of gesture-handler and worklets before a test imports either.
jest.requireActual('expo-router/testing-library');

// Its Reanimated mock lacks the shared-value listeners that swipeable rows use.
jest.dontMock('react-native-reanimated');
