import { execa } from 'execa';
import { DEV_PROJECT_ID, emulatorEnvironment } from '@/dev/emulatorSettings';
import { PROJECT_DIRECTORY } from '@/tests/fixtures/cli';
import { generateEmail } from '@/tests/fixtures/members';
import { sharedServer } from '@/tests/fixtures/sharedServer';

function runScript(email) {
  return execa(
    process.execPath,
    ['--import', 'tsx', 'scripts/createFirstOperator.ts', DEV_PROJECT_ID, email],
    {
      cwd: PROJECT_DIRECTORY,
      env: emulatorEnvironment,
      reject: false,
    },
  );
}

async function getRole(email) {
  return (await sharedServer.auth.getUserByEmail(email)).customClaims?.role;
}

test('creates an operator and prints a link that sets the password', async () => {
  const email = generateEmail();

  const { stdout } = await runScript(email);

  expect(stdout).toContain('mode=resetPassword');
  expect(await getRole(email)).toBe('operator');
});

test('does not promote an existing user', async () => {
  const { email } = await sharedServer.auth.createUser({ email: generateEmail() });

  const { stderr } = await runScript(email);

  expect(stderr).toContain('already in use');
  expect(await getRole(email)).toBeUndefined();
});
