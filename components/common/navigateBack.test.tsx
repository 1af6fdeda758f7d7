import { router } from 'expo-router';
import { act, renderRouter } from 'expo-router/testing-library';

import { navigateBack } from './navigateBack';

const routes = { index: () => null, card: () => null, atms: () => null };

test('returns to the previous screen', () => {
  const app = renderRouter(routes, { initialUrl: '/card' });
  act(() => router.push('/atms'));

  act(navigateBack);

  expect(app.getPathname()).toBe('/card');
});

test('opens Home when there is no history', () => {
  const app = renderRouter(routes, { initialUrl: '/card' });

  act(navigateBack);

  expect(app.getPathname()).toBe('/');
});
