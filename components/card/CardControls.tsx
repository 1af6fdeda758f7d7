import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import SmartphoneNfc from 'lucide-react-native/icons/smartphone-nfc';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow, RowGroup } from '@/components/common';
import type { Card } from '@/domain/card/card';
import { useMobileWallet } from '@/hooks/card/useMobileWallet';
import { CardLockRow } from './CardLockRow';
import { ManualWalletSheet } from './ManualWalletSheet';
import { ReportLostRow } from './ReportLostRow';

interface CardControlsProps {
  /** An `active` or `locked` card. */
  card: Card;
  onReportLost: () => void;
}

export function CardControls({ card, onReportLost }: CardControlsProps): ReactElement {
  const { t } = useTranslation();
  const mobileWallet = useMobileWallet(card.id);
  const walletDisabledReason =
    card.status === 'locked' ? t('card.mobileWallet.unlockFirst') : mobileWallet.disabledReason;

  return (
    <>
      <RowGroup>
        <CardLockRow card={card} />
        <MenuRow
          icon={SmartphoneNfc}
          title={t('card.mobileWallet.add')}
          subtitle={walletDisabledReason ?? t('card.mobileWallet.subtitle')}
          onPress={mobileWallet.addCard}
          isPending={mobileWallet.isPending}
          isDisabled={walletDisabledReason !== null}
        />
        <MenuRow
          icon={MapPin}
          title={t('card.findAtm.title')}
          subtitle={t('card.findAtm.subtitle')}
          onPress={() => router.push('/atms')}
        />
        <ReportLostRow onPress={onReportLost} />
      </RowGroup>
      <ManualWalletSheet
        isOpen={mobileWallet.areManualStepsOpen}
        onClose={mobileWallet.closeManualSteps}
      />
    </>
  );
}
