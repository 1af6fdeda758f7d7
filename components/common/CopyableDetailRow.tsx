import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCopyText } from '@/hooks/common/useCopyText';

import { DetailRow } from './DetailRow';

interface CopyableDetailRowProps {
  label: string;
  value: string;
}

/** A detail row, such as a reference, that copies `value` when pressed. */
export function CopyableDetailRow({ label, value }: CopyableDetailRowProps): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText();

  return (
    <DetailRow
      label={label}
      value={value}
      valueIcon={Copy}
      aria-label={t('common.copyValue', { label, value })}
      onPress={() => void copyText(value)}
    />
  );
}
