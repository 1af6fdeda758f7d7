import { createDevDependencies } from '@/dev/server/createDevDependencies';
import { createFunctions } from '@/functions/src/createFunctions';
import { createBaselineCallable } from './baselineCallable';

const dependencies = createDevDependencies();

export = {
  ...createFunctions(() => dependencies),
  runBaselineTransaction: createBaselineCallable(dependencies),
};
