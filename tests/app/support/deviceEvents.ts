import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const networkListeners = new Set();
const appStateListeners = new Set();
let networkState;

/** Reports a change of the phone's network, as NetInfo would. */
export function setNetworkConnected(isConnected) {
  networkState = { isConnected };
  act(() => networkListeners.forEach((listener) => listener(networkState)));
}

/** Reports `active`, `inactive` or `background`, as the operating system would. */
export function setAppState(appState) {
  AppState.currentState = appState;
  act(() => appStateListeners.forEach((listener) => listener(appState)));
}

beforeEach(() => {
  networkState = { isConnected: true };
  NetInfo.addEventListener.mockImplementation((listener) => {
    networkListeners.add(listener);
    listener(networkState);
    return () => networkListeners.delete(listener);
  });

  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    if (eventName === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});
