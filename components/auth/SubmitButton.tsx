import type { ReactElement } from 'react';
import { Button } from '@/components/common';
import type { ServerAction } from '@/hooks/requests/useServerAction';

interface SubmitButtonProps {
  label: string;
  /** Supplies the pending state, and the reason while the button is disabled. */
  action: ServerAction<never>;
  onPress: () => void;
}

export function SubmitButton({ label, action, onPress }: SubmitButtonProps): ReactElement {
  return (
    <Button
      label={label}
      onPress={onPress}
      isPending={action.isPending}
      isDisabled={action.disabledReason !== null}
      disabledReason={action.disabledReason}
    />
  );
}
