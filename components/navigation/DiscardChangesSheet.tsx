import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '@/components/common';

/** While `hasChanges` is true, asks before the screen closes by a button, a swipe or Android back. */
export function DiscardChangesSheet({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [deferredAction, setDeferredAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setDeferredAction(data.action));

  function discardChanges(): void {
    setDeferredAction(null);
    if (deferredAction) navigation.dispatch(deferredAction);
  }

  return (
    <ConfirmationSheet
      isOpen={deferredAction !== null}
      onClose={() => setDeferredAction(null)}
      onConfirm={discardChanges}
      title={t('requests.discard.title')}
      message={t('requests.discard.message')}
      confirmLabel={t('requests.discard.confirm')}
      cancelLabel={t('requests.discard.keepEditing')}
      isDestructive
    />
  );
}
