import { runCommand } from '@/dev/runner/runCommand';
import { assertEmulatorsRunning } from '@/dev/server/assertEmulatorsRunning';
import { createDevDependencies } from '@/dev/server/createDevDependencies';
import { createManualClock } from '@/dev/server/manualClock';
import { runSeed } from './runSeed';

void runCommand(async () => {
  await assertEmulatorsRunning();
  const clock = createManualClock(new Date());
  const dependencies = createDevDependencies({ clock, print: () => {} });
  const progressRef = dependencies.database.firestore.doc('devSeed/progress');

  const progress = await progressRef.get();
  if (progress.get('isComplete')) {
    console.log('The emulators are already seeded.');
    return;
  }
  if (progress.exists) {
    throw new Error('An earlier seed has not finished. If it failed, restart the emulators.');
  }

  await progressRef.create({ isComplete: false });
  await runSeed(dependencies, clock);
  await progressRef.set({ isComplete: true });
  console.log('Seeded three months of history at Harbour & Pine.');
});
