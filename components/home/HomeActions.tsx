import { router } from 'expo-router';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import CreditCard from 'lucide-react-native/icons/credit-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  getCircleStyle,
  getSurfaceStyle,
  Icon,
  PressableScale,
} from '@/components/common';
import { useIsOffline } from '@/hooks/connection/useIsOffline';
import { maxFontScales } from '@/constants/fonts';
import { createThemedStyles } from '@/hooks/common/useTheme';

const actions = [
  { name: 'send', icon: Send, href: '/send', requiresNetwork: true },
  { name: 'card', icon: CreditCard, href: '/card', requiresNetwork: false },
  { name: 'insights', icon: ChartPie, href: '/insights', requiresNetwork: false },
  { name: 'atms', icon: MapPin, href: '/atms', requiresNetwork: false },
] as const;

export function HomeActions(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();

  return (
    <View style={styles.row}>
      {actions.map(({ name, icon, href, requiresNetwork }) => {
        const isDisabled = requiresNetwork && isOffline;
        const tone = isDisabled ? 'disabled' : 'default';
        return (
          <PressableScale
            key={name}
            aria-label={t(`home.actions.${name}`)}
            accessibilityHint={isDisabled ? t('connection.actionDisabled') : undefined}
            disabled={isDisabled}
            onPress={() => router.navigate(href)}
            pressedScale={0.92}
            style={styles.action}
          >
            <View style={styles.circle}>
              <Icon icon={icon} size={22} tone={tone} />
            </View>
            <AppText
              variant="caption"
              weight="medium"
              tone={tone}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={maxFontScales.heading}
            >
              {t(`home.actions.${name}`)}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', paddingTop: 6 },
  action: { alignItems: 'center', flex: 1, gap: 6 },
  circle: { ...getCircleStyle(58), ...getSurfaceStyle(colors) },
}));
