import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/common/useTheme';

import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { getSurfaceStyle } from './surfaceStyle';

interface SearchFieldProps extends Omit<BareTextInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  /** The accessible name and the default placeholder. */
  label?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  containerStyle,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasText = inputProps.value !== '';
  const fieldLabel = label ?? t('common.search');

  return (
    <View style={[styles.frame, containerStyle]}>
      <Icon icon={Search} size={18} tone={hasText ? 'default' : 'muted'} />
      <BareTextInput
        role="searchbox"
        aria-label={fieldLabel}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholder={fieldLabel}
        style={styles.input}
        {...inputProps}
      />
      {hasText && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
          tone="muted"
          variant="plain"
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    ...getSurfaceStyle(colors),
    alignItems: 'center',
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xxs,
  },
  input: { flex: 1, minHeight: sizes.touchTarget },
}));
