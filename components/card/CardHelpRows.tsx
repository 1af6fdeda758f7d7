import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow, RowGroup } from '@/components/common';

/** The next steps of a member who has no usable card. */
export function CardHelpRows({ isCardLost }: { isCardLost: boolean }): ReactElement {
  const { t } = useTranslation();

  return (
    <RowGroup>
      {isCardLost && (
        <MenuRow
          icon={ReceiptText}
          title={t('card.checkPurchases.title')}
          subtitle={t('card.checkPurchases.subtitle')}
          onPress={() => router.dismissTo('/transactions')}
        />
      )}
      <MenuRow
        icon={MessagesSquare}
        title={t('card.notReceived')}
        subtitle={t('card.chatWithUs')}
        onPress={() => router.push('/help?tab=chat')}
      />
    </RowGroup>
  );
}
