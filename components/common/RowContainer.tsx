import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { PressableScale } from './PressableScale';

interface RowContainerProps extends ViewProps {
  onPress?: () => void;
  isDisabled?: boolean;
}

/** The root of a row: a control when it has `onPress`, and otherwise a plain view. */
export function RowContainer({
  onPress,
  isDisabled,
  ...viewProps
}: RowContainerProps): ReactElement {
  if (!onPress) return <View accessible {...viewProps} />;
  return (
    <PressableScale
      disabled={isDisabled}
      onPress={() => onPress()}
      pressedScale={0.99}
      {...viewProps}
    />
  );
}
