import { program } from 'commander';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { assignRole } from '@/functions/src/members/assignRole';

/** Fails if `email` has an Auth user, because anyone could have registered that one. */
async function createFirstOperator(projectId: string, email: string): Promise<void> {
  const auth = getAuth(initializeApp({ projectId }));
  const { uid } = await auth.createUser({ email });
  await assignRole(auth, uid, { role: 'operator' });

  console.log(`${email} is now an operator. Choose a password with this link:`);
  console.log(await auth.generatePasswordResetLink(email));
}

program
  .name('npx tsx scripts/createFirstOperator.ts')
  .description('Creates an operator account, using Application Default Credentials.')
  .argument('<project-id>', 'Firebase project')
  .argument('<email>', 'email address that has no account yet')
  .action(createFirstOperator)
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
