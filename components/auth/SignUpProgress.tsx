import type { ReactElement } from 'react';
import { StepProgress } from '@/components/common';

const STEPS = ['contact', 'code', 'password', 'card'] as const;

export function SignUpProgress({ step }: { step: (typeof STEPS)[number] }): ReactElement {
  return <StepProgress step={STEPS.indexOf(step) + 1} stepCount={STEPS.length} />;
}
