import type { ComponentProps, ReactElement } from 'react';
import { Button } from '@/components/common';
import type { ServerAction } from '@/hooks/requests/useServerAction';

type ButtonProps = Pick<ComponentProps<typeof Button>, 'label' | 'onPress' | 'variant' | 'icon'>;

interface SubmitButtonProps extends ButtonProps {
  action: Pick<ServerAction<never>, 'isPending' | 'disabledReason'>;
}

/** The button of a server action: a spinner while it is pending, and the reason while it is disabled. */
export function SubmitButton({ action, ...buttonProps }: SubmitButtonProps): ReactElement {
  return (
    <Button
      {...buttonProps}
      isPending={action.isPending}
      // A request that left before the connection dropped can still commit.
      isDisabled={action.disabledReason !== null && !action.isPending}
      disabledReason={action.disabledReason}
    />
  );
}
