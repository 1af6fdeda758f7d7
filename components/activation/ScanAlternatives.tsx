import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, navigateBack } from '@/components/common';

export function ScanAlternatives({ onTypeCode }: { onTypeCode: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <Button
        variant="secondary"
        icon={Keyboard}
        label={t('activation.typeInstead')}
        onPress={onTypeCode}
      />
      <Button variant="text" label={t('activation.skip')} onPress={navigateBack} />
    </>
  );
}
