import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

/** Presents the skeletons inside it to screen readers as one "Loading" element. */
export function SkeletonGroup(viewProps: ViewProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-busy aria-label={t('common.loading')} {...viewProps} />
  );
}
