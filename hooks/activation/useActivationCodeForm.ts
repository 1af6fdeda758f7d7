import { z } from 'zod/v3';
import { activationCodeSchema } from '@/domain/card/activationCode';
import { useActionForm, type ActionForm } from '@/hooks/requests/useActionForm';
import type { ActivationRequest, CardActivation } from './useCardActivation';

const formSchema = z.object({ activationCode: activationCodeSchema });

export function useActivationCodeForm(activation: CardActivation): ActionForm<ActivationRequest> {
  return useActionForm(formSchema, { activationCode: '' }, activation);
}
