import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's `AppState` emits nothing.
jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: require('../../fakes/fakeAppState').fakeAppState,
}));

// The preset's `Modal` never calls `onDismiss`, which iOS does once the modal is hidden.
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: require('../../fakes/FakeModal').FakeModal,
}));

// Figures show their final value at once instead of counting up.
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
