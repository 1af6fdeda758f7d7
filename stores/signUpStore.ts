import type { ResponseOf } from '@/domain/api';
import { createPersistedStore } from './createPersistedStore';

export type ValidInvitation = ResponseOf<'validateInvitation'> & { invitationCode: string };

/** Where and when a one-time code was sent. The code itself is never stored. */
export interface CodeDelivery {
  contact: string;
  sentAtMs: number;
}

export type SignUpStep = 'contact' | 'code';

interface SignUpState {
  /** The step that the next launch opens, or null after the worker has left sign-up. */
  step: SignUpStep | null;
  invitation: ValidInvitation | null;
  codeDelivery: CodeDelivery | null;
}

const initialState: SignUpState = { step: null, invitation: null, codeDelivery: null };

/** A sign-up before its session exists. The session holds the later steps. */
export const useSignUpStore = createPersistedStore('signUp', initialState);

export async function clearSignUp(): Promise<void> {
  await useSignUpStore.setState(initialState);
}
