import fc from 'fast-check';
import { listWalletTotals } from '@/tests/fixtures/wallets';
import { cardOperations } from './cardOperations';
import { createSimulation } from './createSimulation';
import { disputeOperations } from './disputeOperations';
import { payOperations } from './payOperations';
import { timeOperations } from './timeOperations';
import { transferOperations } from './transferOperations';
import { getExpectedWallet } from './walletModel';

const OPERATIONS_PER_SEED = 125;
// A valid refund without an `authorizationId` can cause this alert.
const AMBIGUOUS_REFUND_PATTERN = /^Refund \S+ cannot be matched with certainty$/;

// To replay the seed 42: SIMULATION_SEED=42 SIMULATION_OPERATION_COUNT=125 npm test -- simulation
const firstSeed = Number(process.env.SIMULATION_SEED ?? 1);
const operationCount = Number(process.env.SIMULATION_OPERATION_COUNT ?? 750);

const seeds = Array.from(
  { length: Math.ceil(operationCount / OPERATIONS_PER_SEED) },
  (_, index) => firstSeed + index,
);

/** Each operation sends a request, and checks its outcome against a model that applies it once. */
const operations = {
  ...payOperations,
  ...cardOperations,
  ...disputeOperations,
  ...transferOperations,
  ...timeOperations,
};

const stepArbitrary = fc.oneof(
  ...Object.entries(operations).map(([name, { weight, parameters = {} }]) => ({
    weight,
    arbitrary: fc.record({
      name: fc.constant(name),
      memberIndex: fc.constantFrom(0, 0, 0, 1),
      delivery: fc.constantFrom('once', 'once', 'once', 'duplicated', 'rerun'),
      parameters: fc.record(parameters),
    }),
  })),
);

async function runStep(simulation, { name, memberIndex, delivery, parameters }) {
  const { server, members } = simulation;
  server.clock.advanceBy({ minutes: 1 });

  await operations[name].run({ ...simulation, member: members[memberIndex], delivery }, parameters);

  const walletTotals = await listWalletTotals(server);
  for (const member of members) {
    const { balanceCents, shortfallCents } = getExpectedWallet(member);
    expect(walletTotals.find(({ id }) => id === member.id)).toMatchObject({
      balanceCents,
      shortfallCents,
      journalCents: balanceCents,
      historyCents: balanceCents,
    });
  }
}

test.each(seeds)(
  'seed %i keeps each wallet equal to its journal, history and model',
  async (seed) => {
    const simulation = await createSimulation();
    const steps = fc.sample(stepArbitrary, { seed, numRuns: OPERATIONS_PER_SEED, unbiased: true });

    for (const [index, step] of steps.entries()) {
      await runStep(simulation, step).catch((error) => {
        throw new Error(`Step ${index} failed: ${JSON.stringify(step)}\n${error.stack}`);
      });
    }

    const unexpectedErrors = simulation.server.logger.error.mock.calls.filter(
      ([message]) => !AMBIGUOUS_REFUND_PATTERN.test(message),
    );
    expect(unexpectedErrors).toEqual([]);
  },
);
