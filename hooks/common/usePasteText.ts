import { getStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useToast } from './useToast';

/** Returns a function that passes the clipboard's text to `onPaste`, or says that there is none. */
export function usePasteText(onPaste: (text: string) => void): () => Promise<void> {
  const { t } = useTranslation();
  const toast = useToast();

  return async function pasteText(): Promise<void> {
    const text = await getStringAsync().catch(() => '');
    if (text.trim()) onPaste(text);
    else toast.info(t('auth.code.nothingToPaste'));
  };
}
