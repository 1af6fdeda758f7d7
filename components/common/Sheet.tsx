import { Portal } from '@gorhom/portal';
import { useEffect, useId, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { durationsMs } from '@/constants/motion';
import { sheetThemes } from '@/constants/theme';
import { useHideOnBlur } from '@/hooks/common/useHideOnBlur';
import { useRetainedValue } from '@/hooks/common/useRetainedValue';
import { ThemeContext, useTheme } from '@/hooks/common/useTheme';

import { SheetFrame, type SheetProps } from './SheetFrame';

/**
 * A bottom sheet that sizes to its content, drawn by the nearest `SheetHost`.
 *
 * The content gets new props one render late and cannot read a context provided inside the host,
 * so an input's state belongs in a component inside the sheet, or in a `FormTextField`.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const portalKey = useId();
  const { scheme } = useTheme();
  // A link or a pressed alert can push a screen, which the sheet must not cover.
  const isOpen = useHideOnBlur(props.isOpen);
  // The last open props stay on screen during the closing animation.
  const visibleProps = useRetainedValue(isOpen ? props : null, durationsMs.medium);

  // This runs before the content mounts, so a field with `autoFocus` still gets the keyboard.
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  if (!visibleProps) return null;

  return (
    <Portal>
      <ThemeContext key={portalKey} value={sheetThemes[scheme]}>
        <SheetFrame {...visibleProps} isOpen={isOpen} />
      </ThemeContext>
    </Portal>
  );
}
