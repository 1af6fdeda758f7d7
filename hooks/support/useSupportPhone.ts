import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { formatContact } from '@/domain/contact';
import { useGateways } from '@/hooks/common/useGateways';
import { useToast } from '@/hooks/common/useToast';

interface SupportPhone {
  /** Formatted for display. */
  phone: string;
  callLabel: string;
  callSupport: () => void;
}

export function useSupportPhone(): SupportPhone {
  const { t } = useTranslation();
  const toast = useToast();
  const { support } = useGateways().config;
  const phone = formatContact(support.phone);

  function callSupport(): void {
    Linking.openURL(`tel:${support.phone}`).catch(() =>
      toast.info(t('support.contacts.callFailed', { phone })),
    );
  }

  return { phone, callLabel: t('support.contacts.call', { phone }), callSupport };
}
