import { z } from 'zod/v3';
import type { CalendarDate } from '@/domain/calendar';
import { contactSchema, emailContactSchema } from '@/domain/contact';
import type { CallableContracts, EmptyResponse } from '@/domain/contract';
import { nameSchema, uuidSchema } from '@/domain/text';
import { employerSchema, type Employer } from './employer';

function isTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en-CA', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const newEmployerSchema = employerSchema
  .pick({ payFrequency: true, openPeriodStart: true, paydayOffsetDays: true, earlyAccessPct: true })
  .extend({
    name: nameSchema,
    timeZone: z
      .string()
      .max(64)
      .refine(isTimeZone, 'Expected an IANA time zone, such as America/Toronto'),
  })
  .refine(
    ({ payFrequency, openPeriodStart }) =>
      payFrequency !== 'semimonthly' || /-(01|16)$/.test(openPeriodStart),
    { path: ['openPeriodStart'], message: 'A semimonthly period starts on the 1st or the 16th' },
  );

const staffUserSchema = z.object({ email: emailContactSchema });

export const employerContracts = {
  getEmployer: { access: 'employerAdmin', request: z.object({}) },
  updateEmployerSettings: {
    access: 'employerAdmin',
    request: employerSchema
      .pick({ earlyAccessPct: true, autoPayEnabled: true, requiresNetPay: true })
      .partial(),
  },
  offboardMember: { access: 'employerAdmin', request: z.object({ contact: contactSchema }) },
  createEmployer: { access: 'operator', request: newEmployerSchema },
  setAgreementStatus: {
    access: 'operator',
    request: z.object({ employerId: uuidSchema, agreementActive: z.boolean() }),
  },
  grantRole: {
    access: 'operator',
    request: z.discriminatedUnion('role', [
      staffUserSchema.extend({ role: z.literal('employerAdmin'), employerId: uuidSchema }),
      staffUserSchema.extend({ role: z.enum(['support', 'operator']) }),
    ]),
  },
  revokeRole: { access: 'operator', request: staffUserSchema },
} satisfies CallableContracts;

interface EmployerSummary extends Omit<Employer, 'createdAt'> {
  openPeriodEnd: CalendarDate;
  createdAt: string;
}

export interface EmployerResponses {
  getEmployer: EmployerSummary;
  updateEmployerSettings: EmployerSummary;
  offboardMember: { memberId: string; displayName: string };
  createEmployer: { employerId: string; nextPayday: CalendarDate };
  setAgreementStatus: EmptyResponse;
  grantRole: { userId: string; isPasswordLinkSent: boolean };
  revokeRole: { hadRole: boolean };
}
