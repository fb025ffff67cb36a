import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's `AppState` emits nothing. `setAppState` calls `emitChange`.
jest.mock('react-native/Libraries/AppState/AppState', () => {
  const listeners = new Set<(state: string) => void>();
  const appState = {
    currentState: 'active',
    addEventListener(_type: string, listener: (state: string) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitChange(state: string) {
      appState.currentState = state;
      listeners.forEach((listener) => listener(state));
    },
  };
  return { __esModule: true, default: appState };
});

// The preset's `Modal` never calls `onDismiss`, which iOS does once the modal is hidden.
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: require('../../fakes/FakeModal').FakeModal,
}));
