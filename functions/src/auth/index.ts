import type { Area } from '../definitions';
import { authUserDeletionTask } from './authUser';
import { closeAccount } from './closeAccount';
import { expireInvitations } from './expireInvitations';
import { inviteWorkers } from './inviteWorkers';
import { requestPasswordReset } from './requestPasswordReset';
import { requestSignUpCode } from './requestSignUpCode';
import { resetPassword } from './resetPassword';
import { invitationTask, messageTask } from './sendMessage';
import { setPassword } from './setPassword';
import { updateProfile } from './updateProfile';
import { validateInvitation } from './validateInvitation';
import { verifySignUpCode } from './verifySignUpCode';

export const authArea = {
  callables: {
    closeAccount,
    inviteWorkers,
    requestPasswordReset,
    requestSignUpCode,
    resetPassword,
    setPassword,
    updateProfile,
    validateInvitation,
    verifySignUpCode,
  },
  scheduledJobs: { expireInvitations: { schedule: 'every 1 hours', run: expireInvitations } },
  outboxTasks: [authUserDeletionTask, invitationTask, messageTask],
} satisfies Area;
