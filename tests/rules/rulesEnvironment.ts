import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';
import { generateProjectId } from '@/dev/server/generateProjectId';

/** The user ID and claims of each caller. Every test document belongs to `owner` of `employer-1`. */
const users = {
  owner: ['owner', { role: 'member', employerId: 'employer-1' }],
  colleague: ['colleague', { role: 'member', employerId: 'employer-1' }],
  otherEmployerMember: ['other-member', { role: 'member', employerId: 'employer-2' }],
  employerAdmin: ['admin', { role: 'employerAdmin', employerId: 'employer-1' }],
  otherEmployerAdmin: ['other-admin', { role: 'employerAdmin', employerId: 'employer-2' }],
  support: ['agent', { role: 'support' }],
  operator: ['operator', { role: 'operator' }],
  // Differs from `owner` only in the role, so that nothing else can cause a denial.
  noRole: ['owner', { employerId: 'employer-1' }],
};

/** A Firestore client for each of `users`, and `noUser`. They exist once the first test starts. */
export const clients = {};

let environment;

export function runWithoutRules(operation) {
  return environment.withSecurityRulesDisabled((context) => operation(context.firestore()));
}

export function seedDocument(path, data) {
  return runWithoutRules((firestore) => setDoc(doc(firestore, path), data));
}

/** Returns whether the rules allowed `request`. Rethrows any failure other than a denial. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

beforeAll(async () => {
  // The SDK logs a warning for every denied write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: generateProjectId(),
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });

  for (const [name, [userId, claims]] of Object.entries(users)) {
    clients[name] = environment.authenticatedContext(userId, claims).firestore();
  }
  clients.noUser = environment.unauthenticatedContext().firestore();
});

afterEach(() => environment.clearFirestore());

afterAll(() => environment.cleanup());
