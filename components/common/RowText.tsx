import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/theme';

import { AppText } from './AppText';

interface RowTextProps {
  title: string;
  titleTone?: Tone;
  titleLineCount?: number;
  subtitle?: string | null;
  subtitleTone?: Tone;
  subtitleLineCount?: number;
}

/** The title and subtitle that fill the middle of a row. */
export function RowText({
  title,
  titleTone,
  titleLineCount,
  subtitle,
  subtitleTone = 'muted',
  subtitleLineCount,
}: RowTextProps): ReactElement {
  return (
    <View style={styles.column}>
      <AppText variant="rowTitle" tone={titleTone} numberOfLines={titleLineCount}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" tone={subtitleTone} numberOfLines={subtitleLineCount}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ column: { flex: 1, gap: 1 } });
