import { signWebhook } from '@/dev/server/postWebhook';
import { webhooks } from '@/functions/src/areas';
import { receiveWebhook } from '@/functions/src/webhooks/receiveWebhook';
import { listMishandledInputs } from './badInput';
import { callableTable } from './callables/callableTable';
import { createScenario, getCallOutcome } from './callables/scenario';
import { prepareEventByWebhook } from './webhookEvents';

async function getWebhookOutcome({ server }, name, event) {
  const request = signWebhook(name, JSON.stringify(event) ?? '');
  try {
    const { body } = await receiveWebhook(server, webhooks[name], request);
    return body.errorCode ?? 'ok';
  } catch (error) {
    return `internal: ${error.message}`;
  }
}

test.each(Object.keys(callableTable))('the callable %s handles bad input', async (name) => {
  const { prepareRequest, outcomes } = callableTable[name];
  const callerName = Object.keys(outcomes).at(-1);
  const scenario = await createScenario();

  const failures = await listMishandledInputs(
    () => prepareRequest(scenario),
    (request) => getCallOutcome(scenario, callerName, name, request),
  );

  expect(failures).toEqual([]);
});

describe.each(Object.keys(webhooks))('the webhook %s', (name) => {
  const prepareEvent = prepareEventByWebhook[name];

  test('accepts the event from which its bad input is generated', async () => {
    const scenario = await createScenario();

    expect(await getWebhookOutcome(scenario, name, await prepareEvent(scenario))).toBe('ok');
  });

  test('handles bad input', async () => {
    const scenario = await createScenario();

    const failures = await listMishandledInputs(
      () => prepareEvent(scenario),
      (event) => getWebhookOutcome(scenario, name, event),
    );

    expect(failures).toEqual([]);
  });
});
