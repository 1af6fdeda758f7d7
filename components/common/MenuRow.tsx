import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/common/useHasLargeText';

import { AppText } from './AppText';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { menuRowStyles } from './menuRowStyles';
import { RowContainer } from './RowContainer';
import { RowText } from './RowText';
import { Spinner } from './Spinner';

interface MenuRowProps {
  title: string;
  subtitle?: string | null;
  icon?: LucideIcon;
  /** An element, such as an `Avatar`, drawn where `icon` would be. */
  leading?: ReactNode;
  value?: string;
  badge?: string;
  onPress?: () => void;
  /** Defaults to true for a pressable row without a `value` at its end. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isPending?: boolean;
  'aria-label'?: string;
}

/** A row of settings; large text takes the icon's width, and the value moves under the title. */
export function MenuRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  badge,
  onPress,
  hasChevron,
  isDestructive = false,
  isDisabled = false,
  isPending = false,
  'aria-label': ariaLabel,
}: MenuRowProps): ReactElement {
  const enabledTone = isDestructive ? 'negative' : 'default';
  const tone = isDisabled ? 'disabled' : enabledTone;
  const isStacked = useHasLargeText();
  const isChevronVisible =
    hasChevron ?? (onPress !== undefined && (isStacked || value === undefined));
  const stackedSubtitle = [value, subtitle].filter(Boolean).join('\n');

  return (
    <RowContainer
      aria-label={ariaLabel ?? [title, value, badge].filter(Boolean).join(', ')}
      aria-busy={isPending}
      accessibilityHint={subtitle ?? undefined}
      isDisabled={isDisabled || isPending}
      onPress={onPress}
      style={menuRowStyles.row}
    >
      {!isStacked && (icon ? <Icon icon={icon} tone={tone} /> : leading)}
      <RowText title={title} titleTone={tone} subtitle={isStacked ? stackedSubtitle : subtitle} />
      {value && !isStacked ? (
        <AppText variant="label" tone="muted" align="right" style={menuRowStyles.value}>
          {value}
        </AppText>
      ) : null}
      {badge ? (
        <View style={menuRowStyles.control}>
          <Badge label={badge} tone="accent" />
        </View>
      ) : null}
      {isPending && <Spinner />}
      {isChevronVisible && !isPending && (
        <Icon icon={ChevronRight} size={18} tone={isDisabled ? 'disabled' : 'muted'} />
      )}
    </RowContainer>
  );
}
