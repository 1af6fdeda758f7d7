import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getCircleStyle, Icon, Panel, RowText } from '@/components/common';
import { radii, spacing } from '@/constants/layout';
import type { ETransferReceipt } from '@/domain/transfers/receipt';
import { buildTimeline, getETransferStage } from '@/domain/transfers/timeline';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import { createThemedStyles } from '@/hooks/common/useTheme';
import { useTimelineCaptions } from '@/hooks/transfers/useTimelineCaptions';

export function ETransferTimeline({ transfer }: { transfer: ETransferReceipt }): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const styles = useStyles();
  const captions = useTimelineCaptions(transfer);
  const steps = buildTimeline(transfer);
  useAnnouncement(t(`transfers.timeline.steps.${getETransferStage(transfer)}`));

  return (
    <Panel role="list">
      {steps.map(({ name, state }, index) => {
        const nextStep = steps[index + 1];
        return (
          <View key={name} accessible role="listitem" style={styles.step}>
            <View style={styles.markerColumn}>
              <View style={[styles.marker, styles[state]]}>
                {state === 'completed' && (
                  <Icon icon={Check} size={14} tone="onAccent" strokeWidth={3} />
                )}
                {state === 'aborted' && <Icon icon={X} size={14} tone="negative" strokeWidth={3} />}
              </View>
              {nextStep && (
                <View style={[styles.line, nextStep.state !== 'pending' && styles.completedLine]} />
              )}
            </View>
            <View
              style={[
                styles.text,
                hasLargeText && styles.largeText,
                nextStep && styles.textAboveStep,
              ]}
            >
              <RowText title={t(`transfers.timeline.steps.${name}`)} subtitle={captions[name]} />
            </View>
          </View>
        );
      })}
    </Panel>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  step: { flexDirection: 'row', gap: spacing.md },
  markerColumn: { alignItems: 'center' },
  marker: getCircleStyle(24),
  completed: { backgroundColor: colors.accent },
  aborted: { backgroundColor: colors.negativeTint },
  pending: { borderColor: colors.strongTrack, borderWidth: 2 },
  line: {
    backgroundColor: colors.strongTrack,
    borderRadius: radii.pill,
    flex: 1,
    marginVertical: spacing.xxs,
    width: 2,
  },
  completedLine: { backgroundColor: colors.accentIndicator },
  text: { flex: 1, flexDirection: 'row', paddingTop: 1 },
  // Centres the taller first line on its marker.
  largeText: { marginTop: -spacing.sm },
  textAboveStep: { paddingBottom: spacing.lg },
}));
