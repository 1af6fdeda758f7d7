import { createFakeSecureStorage } from '@/dev/device/fakeSecureStorage';
import { createAuthStorage } from './authStorage';

const KEY = 'firebase:authUser:abc:[DEFAULT]';
const LARGE_VALUE = 'é'.repeat(2_560);

test('a 5 KB value under a Firebase key survives a restart', async () => {
  const secureStorage = createFakeSecureStorage();

  await createAuthStorage(secureStorage).setItem(KEY, LARGE_VALUE);

  expect(await createAuthStorage(secureStorage).getItem(KEY)).toBe(LARGE_VALUE);
});

test('an unknown key has no value', async () => {
  expect(await createAuthStorage(createFakeSecureStorage()).getItem(KEY)).toBeNull();
});

test('removing an overwritten value leaves no entry', async () => {
  const secureStorage = createFakeSecureStorage();
  const authStorage = createAuthStorage(secureStorage);
  await authStorage.setItem(KEY, LARGE_VALUE);
  await authStorage.setItem(KEY, 'short');

  await authStorage.removeItem(KEY);

  expect(secureStorage.entries.size).toBe(0);
});

test('a write that stops after its first chunk keeps the previous value', async () => {
  const secureStorage = createFakeSecureStorage();
  await createAuthStorage(secureStorage).setItem(KEY, 'previous');
  const setItemAsync = jest
    .fn()
    .mockImplementationOnce(secureStorage.setItemAsync)
    .mockRejectedValue(new Error('Process ended'));

  await expect(
    createAuthStorage({ ...secureStorage, setItemAsync }).setItem(KEY, LARGE_VALUE),
  ).rejects.toThrow();

  expect(await createAuthStorage(secureStorage).getItem(KEY)).toBe('previous');
});
