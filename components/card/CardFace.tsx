import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Lock from 'lucide-react-native/icons/lock';
import Nfc from 'lucide-react-native/icons/nfc';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { AppText, BrandGradient, Icon, MaskedCardNumber, Wordmark } from '@/components/common';
import { brandColors } from '@/constants/colors';
import { maxFontScales } from '@/constants/fonts';
import { radii, spacing } from '@/constants/layout';
import { timings } from '@/constants/motion';
import type { CardStatus } from '@/domain/card/card';
import { useTheme } from '@/hooks/common/useTheme';
import { CARD_ASPECT_RATIO } from './cardLayout';

// `active` maps to `Lock` so that the icon does not change while the grey layer fades out.
const overlayIconByStatus: Record<CardStatus, LucideIcon> = {
  inactive: QrCode,
  active: Lock,
  locked: Lock,
  lost: Ban,
  replaced: Ban,
};

interface CardDetails {
  last4: string | null;
  cardholderName: string;
}

function CardLayer({
  variant,
  last4,
  cardholderName,
}: CardDetails & { variant: 'brand' | 'locked' }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tone = variant === 'brand' ? 'onAccent' : 'onInverse';
  const textProps = {
    variant: 'label',
    tone,
    numberOfLines: 1,
    maxFontSizeMultiplier: maxFontScales.heading,
  } as const;

  return (
    <BrandGradient variant={variant} style={styles.layer}>
      <View style={styles.row}>
        <Wordmark color={colors[tone]} />
        <Icon icon={Nfc} size={24} tone={tone} />
      </View>
      <View style={styles.details}>
        {last4 !== null && <MaskedCardNumber last4={last4} size="large" tone={tone} />}
        <View style={styles.row}>
          <AppText {...textProps} weight="medium" style={styles.name}>
            {cardholderName}
          </AppText>
          <AppText {...textProps} weight="semibold">
            {t('card.prepaid')}
          </AppText>
        </View>
      </View>
    </BrandGradient>
  );
}

/** The front of the card: yellow while it is active, and fading to grey in any other status. */
export function CardFace({
  status,
  ...details
}: CardDetails & { status: CardStatus }): ReactElement {
  const greyOpacity = status === 'active' ? 0 : 1;
  const greyStyle = useAnimatedStyle(() => ({ opacity: withTiming(greyOpacity, timings.slow) }));

  return (
    <View style={styles.card}>
      <CardLayer variant="brand" {...details} />
      <Animated.View aria-hidden style={[styles.overlay, greyStyle]}>
        <CardLayer variant="locked" {...details} />
        <View style={styles.statusIcon}>
          <Icon icon={overlayIconByStatus[status]} size={26} tone="onInverse" />
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    aspectRatio: CARD_ASPECT_RATIO,
    borderRadius: radii.panel,
    overflow: 'hidden',
    width: '100%',
  },
  layer: {
    ...StyleSheet.absoluteFill,
    borderRadius: 0,
    justifyContent: 'space-between',
    padding: spacing.xl,
  },
  overlay: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.lg,
    justifyContent: 'space-between',
  },
  details: { gap: spacing.xxs },
  name: { flex: 1 },
  statusIcon: {
    alignItems: 'center',
    aspectRatio: 1,
    backgroundColor: brandColors.black,
    borderRadius: radii.pill,
    justifyContent: 'center',
    width: '16%',
  },
});
