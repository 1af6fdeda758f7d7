import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, IconCircle } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { PositionStatus } from '@/hooks/atms/useDevicePosition';
import { AtmListSkeleton } from './AtmListSkeleton';

const illustrationByStatus = {
  undetermined: { icon: MapPin, tone: 'accent' },
  denied: { icon: LocateOff, tone: 'muted' },
  unavailable: { icon: LocateOff, tone: 'warning' },
} as const;

interface PositionPromptProps {
  status: PositionStatus;
  onRequestPosition: () => void;
}

/** Shown while there is nowhere to search from: says why, and how to continue. */
export function PositionPrompt({ status, onRequestPosition }: PositionPromptProps): ReactElement {
  const { t } = useTranslation();
  if (status === 'locating' || status === 'located') {
    return <AtmListSkeleton title={t('atms.locating')} />;
  }

  return (
    <View style={styles.prompt}>
      <EmptyState
        title={t(`atms.prompt.${status}.title`)}
        message={t(`atms.prompt.${status}.message`)}
        illustration={<IconCircle size={72} {...illustrationByStatus[status]} />}
      />
      <Button
        label={t(`atms.prompt.${status}.action`)}
        variant={status === 'undetermined' ? 'primary' : 'secondary'}
        onPress={onRequestPosition}
      />
    </View>
  );
}

// The margin aligns the button with the footer buttons of other screens.
const styles = StyleSheet.create({ prompt: { flexGrow: 1, marginBottom: -spacing.md } });
