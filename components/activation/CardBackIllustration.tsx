import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BrandGradient, Icon, Logo, MaskDots } from '@/components/common';
import { CARD_ASPECT_RATIO } from '@/components/card/cardLayout';
import { brandColors } from '@/constants/colors';
import { radii } from '@/constants/layout';

const CODE_GROUP_COUNT = 4;
const MAX_WIDTH = 300;
const WIDTH_PER_WINDOW_HEIGHT = 0.36;

/** Shows where the QR code and the activation code are printed. */
export function CardBackIllustration(): ReactElement {
  const width = Math.min(MAX_WIDTH, useWindowDimensions().height * WIDTH_PER_WINDOW_HEIGHT);

  return (
    <BrandGradient aria-hidden style={[styles.card, { width }]}>
      <View style={styles.stripe} />
      <View style={[styles.body, { padding: width * 0.06 }]}>
        <View style={{ gap: width * 0.04 }}>
          <Logo size={width * 0.09} color={brandColors.black} />
          <View style={[styles.code, { gap: width * 0.028 }]}>
            {Array.from({ length: CODE_GROUP_COUNT }, (_, index) => (
              <MaskDots key={index} size={width * 0.018} tone="onAccent" />
            ))}
          </View>
        </View>
        <View style={[styles.qrCode, { padding: width * 0.02 }]}>
          <Icon icon={QrCode} size={width * 0.25} tone="onAccent" />
        </View>
      </View>
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    aspectRatio: CARD_ASPECT_RATIO,
    borderRadius: radii.field,
    justifyContent: 'flex-end',
    padding: 0,
    transform: [{ rotate: '-4deg' }],
  },
  stripe: {
    backgroundColor: brandColors.lockedGradient[2],
    height: '18%',
    left: 0,
    position: 'absolute',
    right: 0,
    top: '13%',
  },
  body: { alignItems: 'flex-end', flexDirection: 'row', justifyContent: 'space-between' },
  code: { flexDirection: 'row' },
  qrCode: { backgroundColor: brandColors.white, borderRadius: radii.small },
});
