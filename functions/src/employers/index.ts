import type { Area } from '../definitions';
import { createEmployer } from './createEmployer';
import { getEmployer } from './getEmployer';
import { grantRole } from './grantRole';
import { offboardMember } from './offboardMember';
import { revokeRole } from './revokeRole';
import { setAgreementStatus } from './setAgreementStatus';
import { updateEmployerSettings } from './updateEmployerSettings';

export const employerArea = {
  callables: {
    createEmployer,
    getEmployer,
    grantRole,
    offboardMember,
    revokeRole,
    setAgreementStatus,
    updateEmployerSettings,
  },
} satisfies Area;
