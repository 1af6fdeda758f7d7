import type { Language } from '@/domain/language';

export const TEST_PASSWORD = 'sunup-demo-1';

export interface TestWorker {
  displayName: string;
  contact: string;
  language: Language;
}

export const testWorkers = {
  maya: { displayName: 'Maya Tremblay', contact: 'maya@example.com', language: 'en' },
  daniel: { displayName: 'Daniel Okafor', contact: '+15145550177', language: 'en' },
  sophie: { displayName: 'Sophie Gagnon', contact: 'sophie@example.com', language: 'fr' },
} satisfies Record<string, TestWorker>;

export const testStaffEmails = {
  employerAdmin: 'payroll@harbourpine.example',
  support: 'agent@sunup.example',
  operator: 'operator@sunup.example',
};
