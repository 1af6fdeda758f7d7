import { act } from '@testing-library/react-native';
import 'expo-router/testing-library';

const linkListeners = new Set();

/** Delivers a link to the running app, as the operating system would. */
export async function openDeepLink(url) {
  await act(async () => linkListeners.forEach((listener) => listener({ url })));
}

beforeEach(() => {
  // expo-router's testing library replaces expo-linking with a module that drops listeners.
  jest
    .spyOn(jest.requireMock('expo-linking'), 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      linkListeners.add(listener);
      return { remove: () => linkListeners.delete(listener) };
    });
});
