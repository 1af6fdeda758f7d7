import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/common';

export function ReportLostRow({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <MenuRow
      isDestructive
      icon={TriangleAlert}
      title={t('card.reportLost.title')}
      subtitle={t('card.reportLost.subtitle')}
      onPress={onPress}
    />
  );
}
