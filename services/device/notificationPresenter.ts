import { z } from 'zod/v3';
import type { Unsubscribe } from '@/services/emitter';
import type { PermissionGateway } from './permissions';

/** What a press on an alert opens. The operating system stores it, so it can outlast the session. */
export const alertTargetSchema = z.object({
  notificationId: z.string(),
  memberId: z.string(),
  path: z.string().regex(/^\/[a-z]/, 'Expected the path of a route'),
});
export type AlertTarget = z.infer<typeof alertTargetSchema>;

/** A notification as the operating system displays it. */
export interface NotificationAlert {
  title: string;
  body: string;
  /** The name of Sunup's channel in Android's settings. */
  channelName: string;
  target: AlertTarget;
}

export interface NotificationPresenter extends PermissionGateway {
  /** Displays nothing without the permission. */
  showAlert(alert: NotificationAlert): Promise<void>;
  dismissAlerts(): Promise<void>;
  /** Also reports the press that launched the app. */
  onPress(listener: (target: AlertTarget) => void): Unsubscribe;
}
