import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { useToast } from './useToast';

/** Returns a function that opens the system share sheet with `message`; a failure shows a toast. */
export function useShareText(): (message: string) => Promise<void> {
  const { t } = useTranslation();
  const toast = useToast();

  return async function shareText(message: string): Promise<void> {
    try {
      await Share.share({ message });
    } catch {
      toast.error(t('common.shareFailed'));
    }
  };
}
