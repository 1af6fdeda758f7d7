import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, Button, DetailRow, RowGroup, Sheet } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { MemberOffer } from '@/domain/rewards/summary';
import { useFormatters } from '@/hooks/common/useFormatters';
import { OfferIcon } from './OfferIcon';

function OfferDetails({ offer }: { offer: MemberOffer }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { brand, ratePct, settlementWindowDays, earnedCents, pendingCents } = offer;

  return (
    <>
      <View style={styles.summary}>
        <OfferIcon offer={offer} size={56} />
        <AppText role="heading" variant="heading" align="center">
          {brand}
        </AppText>
        <Badge tone="accent" icon={Sparkles} label={t('rewards.rateDescription', { ratePct })} />
        <AppText variant="detail" tone="muted" align="center">
          {settlementWindowDays === 0
            ? t('rewards.arrivesAtOnce')
            : t('rewards.arrivesAfter', { count: settlementWindowDays })}
        </AppText>
      </View>
      <RowGroup>
        <DetailRow label={t('rewards.earned')} value={formatMoney(earnedCents)} />
        <DetailRow label={t('rewards.pending')} value={formatMoney(pendingCents)} />
      </RowGroup>
      <AppText variant="caption" tone="muted" align="center">
        {t('rewards.refundNote')}
      </AppText>
    </>
  );
}

interface OfferSheetProps {
  /** The sheet is open while this is set. */
  offer: MemberOffer | undefined;
  onClose: () => void;
}

export function OfferSheet({ offer, onClose }: OfferSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet
      isOpen={offer !== undefined}
      onClose={onClose}
      aria-label={offer?.brand}
      footer={<Button variant="secondary" label={t('common.done')} onPress={onClose} />}
    >
      {offer && <OfferDetails offer={offer} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.xs },
});
