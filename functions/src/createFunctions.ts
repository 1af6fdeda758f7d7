import { onInit } from 'firebase-functions/core';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall, onRequest, type HttpsOptions, type Request } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { callableContracts, type CallableName } from '@/domain/api';
import {
  FUNCTIONS_REGION,
  STAFF_CALL_TIMEOUT_SECONDS,
  type CallableContract,
} from '@/domain/contract';
import { documentTriggers, scheduledJobs, webhooks } from './areas';
import { executeCallable } from './callables/executeCallable';
import { SCHEDULE_TIME_ZONE } from './definitions';
import type { Dependencies } from './dependencies';
import { receiveWebhook } from './webhooks/receiveWebhook';

const REQUEST_TIMEOUT_SECONDS = 60;
const JOB_TIMEOUT_SECONDS = 1800;

/** Google's front end appends the client address to X-Forwarded-For. A client can forge the entries before it. */
function getClientAddress(request: Request): string {
  return request.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? 'unknown';
}

/**
 * Returns every Cloud Function by name. `loadDependencies` runs when an instance starts, because
 * secrets have no value while a deployment loads this module.
 */
export function createFunctions(
  loadDependencies: () => Dependencies,
  secrets: HttpsOptions['secrets'] = [],
): Record<string, unknown> {
  let dependencies: Dependencies;
  onInit(() => {
    dependencies = loadDependencies();
  });

  const options = { region: FUNCTIONS_REGION, secrets, memory: '512MiB' } as const;
  const functions: Record<string, unknown> = {};

  for (const [name, { access }] of Object.entries<CallableContract>(callableContracts)) {
    const isStaffCall = access !== 'public' && access !== 'member';
    const timeoutSeconds = isStaffCall ? STAFF_CALL_TIMEOUT_SECONDS : REQUEST_TIMEOUT_SECONDS;
    functions[name] = onCall({ ...options, timeoutSeconds }, ({ auth, rawRequest, data }) => {
      const origin = { token: auth?.token, ipAddress: getClientAddress(rawRequest) };
      return executeCallable(dependencies, name as CallableName, origin, data);
    });
  }

  for (const [name, endpoint] of Object.entries(webhooks)) {
    functions[name] = onRequest(
      { ...options, minInstances: endpoint.minInstances ?? 0 },
      async (request, response) => {
        const { status, body } = await receiveWebhook(dependencies, endpoint, {
          body: String(request.rawBody ?? ''),
          headers: request.headers as Record<string, string>,
        });
        response.status(status).json(body);
      },
    );
  }

  for (const [name, job] of Object.entries(scheduledJobs)) {
    const timing = {
      schedule: job.schedule,
      timeZone: SCHEDULE_TIME_ZONE,
      timeoutSeconds: JOB_TIMEOUT_SECONDS,
    };
    functions[name] = onSchedule({ ...options, ...timing }, async () => {
      await job.run(dependencies);
    });
  }

  for (const [name, trigger] of Object.entries(documentTriggers)) {
    functions[name] = onDocumentCreated(
      { ...options, document: `${trigger.collectionName}/{documentId}`, retry: trigger.retry },
      ({ params }) => trigger.run(dependencies, params.documentId),
    );
  }

  return functions;
}
