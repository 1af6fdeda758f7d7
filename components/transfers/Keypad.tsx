import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, PressableScale } from '@/components/common';
import { sizes } from '@/constants/layout';
import type { KeypadKey } from '@/domain/transfers/amountEntry';
import { playHaptic } from '@/services/device/haptics';

const KEY_ROWS: KeypadKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['decimal', '0', 'backspace'],
];
const MAX_ROW_HEIGHT = 68;

/** The keys of an amount. A long press on backspace clears it. */
export function Keypad({ onKeyPress }: { onKeyPress: (key: KeypadKey) => void }): ReactElement {
  const { t } = useTranslation();

  function pressKey(key: KeypadKey): void {
    playHaptic('selection');
    onKeyPress(key);
  }

  return (
    <View style={styles.keypad}>
      {KEY_ROWS.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map((key) => (
            <PressableScale
              key={key}
              aria-label={
                key === 'decimal' || key === 'backspace' ? t(`transfers.keypad.${key}`) : key
              }
              onPress={() => pressKey(key)}
              onLongPress={key === 'backspace' ? () => pressKey('clear') : undefined}
              pressedScale={0.8}
              style={styles.key}
            >
              {key === 'backspace' ? (
                <Icon icon={Delete} size={26} />
              ) : (
                <AppText variant="title" weight="medium">
                  {key === 'decimal' ? t('transfers.keypad.decimalSeparator') : key}
                </AppText>
              )}
            </PressableScale>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexGrow: 3, maxHeight: KEY_ROWS.length * MAX_ROW_HEIGHT },
  row: { flexDirection: 'row', flexGrow: 1 },
  key: { alignItems: 'center', flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
});
