import { callableContracts } from '@/domain/api';
import { callableTable } from './callableTable';
import { createScenario, getCallOutcome } from './scenario';

const defaultOutcomes = {
  noUser: 'unauthenticated',
  noRole: 'permission_denied',
  otherEmployerAdmin: 'permission_denied',
  employerAdmin: 'permission_denied',
  support: 'permission_denied',
  operator: 'permission_denied',
  colleague: 'permission_denied',
  owner: 'permission_denied',
};

test('the table has one row for each callable', () => {
  expect(Object.keys(callableTable).sort()).toEqual(Object.keys(callableContracts).sort());
});

test.each(Object.keys(callableTable))('%s admits only the callers in its row', async (name) => {
  const { prepareRequest, outcomes: expectedOutcomes } = callableTable[name];
  const scenario = await createScenario();
  const outcomes = {};

  let request;
  for (const callerName of Object.keys(defaultOutcomes)) {
    request ??= await prepareRequest(scenario);
    outcomes[callerName] = await getCallOutcome(scenario, callerName, name, request);
    if (outcomes[callerName] === 'ok') request = undefined;
  }

  expect(outcomes).toEqual({ ...defaultOutcomes, ...expectedOutcomes });
});
