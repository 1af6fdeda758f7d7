import { router, usePathname, type Href } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import type { MemberNotification } from '@/domain/notifications/notification';
import { getNotificationPath } from '@/domain/notifications/notificationPath';
import { useMember } from '@/hooks/account/useAccount';
import { useSession } from '@/hooks/auth/useSession';
import { useGateways } from '@/hooks/common/useGateways';
import type { AlertTarget } from '@/services/device/notificationPresenter';
import { navigateToPath } from '@/services/navigateToPath';
import { useSessionStore } from '@/stores/sessionStore';
import { useMarkRead } from './useInbox';
import { useNotificationText } from './useNotificationText';

/** Displays new notifications as alerts, and opens the screen of a pressed one once `isLocked` is false. */
export function useNotificationAlerts(isLocked: boolean): void {
  const { t } = useTranslation();
  const { firebase, push, notificationPresenter } = useGateways();
  const { memberId } = useSession();
  const mutedKinds = useMember().data?.preferences.mutedNotificationKinds;
  const pathname = usePathname();
  const getNotificationText = useNotificationText();
  const markRead = useMarkRead();

  const showAlert = useEffectEvent((notification: MemberNotification) => {
    // The gateway can deliver a notification after its member has signed out.
    if (notification.memberId !== memberId) return;
    const { id, event } = notification;
    const isHelpVisible = pathname === '/help' && AppState.currentState === 'active' && !isLocked;
    if (event.kind === 'support_reply' && isHelpVisible) return;
    if (mutedKinds?.includes(event.kind)) return;

    void notificationPresenter.showAlert({
      ...getNotificationText(event),
      channelName: t('notifications.channelName'),
      target: { notificationId: id, memberId, path: getNotificationPath(event) },
    });
  });

  const openTarget = useEffectEvent((target: AlertTarget) => {
    if (target.memberId !== memberId) return;
    markRead([target.notificationId]);
    // On a tab there is no screen to dismiss.
    if (router.canDismiss()) navigateToPath(target.path);
    else router.navigate(target.path as Href);
  });

  useEffect(() => push.onMessage((notification) => showAlert(notification)), [push]);
  useEffect(() => push.register(firebase, memberId), [push, firebase, memberId]);

  // The gateway retains a press until there is a listener.
  useEffect(
    () => (isLocked ? undefined : push.onOpen((target) => openTarget(target))),
    [push, isLocked],
  );

  useEffect(
    () =>
      useSessionStore.subscribe(({ session }) => {
        if (!session) void notificationPresenter.dismissAlerts();
      }),
    [notificationPresenter],
  );
}
