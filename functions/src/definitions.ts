import type { z } from 'zod/v3';
import type { AccessOf, CallableName, RequestOf, ResponseOf } from '@/domain/api';
import type { CallerByAccess } from './callables/caller';
import type { Dependencies, ServerSettings } from './dependencies';

export type CallableHandlers = {
  [Name in CallableName]: (
    dependencies: Dependencies,
    caller: CallerByAccess[AccessOf<Name>],
    request: RequestOf<Name>,
  ) => Promise<ResponseOf<Name>>;
};

export const SCHEDULE_TIME_ZONE = 'America/Toronto';

/** A paged, idempotent job. Two runs may overlap. */
export interface ScheduledJob {
  /** A Cloud Scheduler expression, in `SCHEDULE_TIME_ZONE`. */
  schedule: string;
  run(dependencies: Dependencies): Promise<unknown>;
}

/** Runs at least once for each document created in a collection, in no particular order. */
export interface DocumentTrigger {
  collectionName: string;
  /** Whether the platform delivers the event again after `run` throws. */
  retry: boolean;
  run(dependencies: Dependencies, documentId: string): Promise<void>;
}

/** An endpoint for a provider's signed events. */
export interface WebhookEndpoint<Event = unknown> {
  /** Instances kept warm, for a provider whose timeout is shorter than a cold start. */
  minInstances?: number;
  getSecret(settings: ServerSettings): string;
  eventSchema: z.ZodType<Event, z.ZodTypeDef, unknown>;
  handleEvent(dependencies: Dependencies, eventId: string, event: Event): Promise<object>;
}

/** A kind of external call. Delivery is at least once, so `deliver` must be safe to repeat. */
export interface OutboxTask<Payload = unknown> {
  /** A verb and a noun, such as `orderCard`. Messages store it, so it must never change. */
  kind: string;
  payloadSchema: z.ZodType<Payload, z.ZodTypeDef, unknown>;
  deliver(dependencies: Dependencies, payload: Payload): Promise<void>;
}

/** What one feature area contributes to the deployed functions. Keys are function names. */
export interface Area {
  callables?: Partial<CallableHandlers>;
  scheduledJobs?: Record<string, ScheduledJob>;
  documentTriggers?: Record<string, DocumentTrigger>;
  webhooks?: Record<string, WebhookEndpoint>;
  outboxTasks?: OutboxTask[];
}
