import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/services/device/haptics';

import { useToast } from './useToast';

/** Returns a function that copies `text` to the clipboard and reports the result in a toast. */
export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const toast = useToast();

  return async function copyText(text: string): Promise<void> {
    const isCopied = await setStringAsync(text).catch(() => false);
    if (!isCopied) {
      toast.error(t('common.copyFailed'));
      return;
    }
    playHaptic('selection');
    toast.success(t('common.copied'));
  };
}
