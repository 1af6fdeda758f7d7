import { create } from 'zustand';

/**
 * A new password revokes every session, including that of the phone that sets it. `isInProgress`
 * suspends the revocation checks until this phone has signed in again.
 */
export const usePasswordChangeStore = create(() => ({ isInProgress: false }));
