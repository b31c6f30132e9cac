import { AppState, type AppStateStatus } from 'react-native';

const appStateListeners = new Set<(state: AppStateStatus) => void>();

/** React Native's Jest mock of AppState has no state and emits nothing. */
export function resetAppState(): void {
  appStateListeners.clear();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  });
}

export function setAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  [...appStateListeners].forEach((listener) => listener(state));
}
