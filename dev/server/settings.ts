import type { ServerSettings } from '@/functions/src/dependencies';

export const devServerSettings: ServerSettings = {
  hashSecret: 'development-hash-secret',
  cardIssuerWebhookSecret: 'whsec_c3VudXAtZGV2ZWxvcG1lbnQtY2FyZC1pc3N1ZXI=',
  eTransferWebhookSecret: 'whsec_c3VudXAtZGV2ZWxvcG1lbnQtZS10cmFuc2Zlcg==',
  supportEmail: 'support@sunup.example',
};
