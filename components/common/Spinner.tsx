import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/hooks/common/useTheme';

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return <ActivityIndicator aria-label={t('common.loading')} color={colors.mutedText} />;
}
