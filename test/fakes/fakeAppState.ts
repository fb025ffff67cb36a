const listeners = new Set<(state: string) => void>();

export const fakeAppState = {
  currentState: 'active',
  addEventListener(_type: string, listener: (state: string) => void) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
  emitChange(state: string) {
    fakeAppState.currentState = state;
    listeners.forEach((listener) => listener(state));
  },
};
