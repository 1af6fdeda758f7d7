import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';

/** Shared by `MenuRow`, `SwitchRow` and `OptionRow`, so that they line up in one group. */
export const menuRowStyles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 47,
    paddingVertical: spacing.md,
  },
  value: { maxWidth: '45%' },
  // A switch or badge is taller than a line of text and must not make its row taller.
  control: { marginVertical: -spacing.xs },
});
