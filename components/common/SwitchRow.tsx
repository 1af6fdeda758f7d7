import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { RowText } from './RowText';
import { Switch, type SwitchProps } from './Switch';

interface SwitchRowProps extends Omit<SwitchProps, 'label' | 'hint' | 'children'> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
}

/** A menu row that toggles its switch when any part of it is pressed. */
export function SwitchRow({ title, subtitle, icon, ...switchProps }: SwitchRowProps): ReactElement {
  return (
    <Switch label={title} hint={subtitle} {...switchProps}>
      {icon && <Icon icon={icon} />}
      <RowText title={title} subtitle={subtitle} />
    </Switch>
  );
}
