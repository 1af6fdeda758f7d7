import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import appJson from '../app.json';

const icon = path.join('..', appJson.expo.icon);

export default {
  ...(appJson.expo as ExpoConfig),
  platforms: ['ios', 'android', 'web'],
  icon,
  web: { favicon: icon },
  extra: {
    firebase: { apiKey: 'demo-api-key', projectId: 'demo-sunup', appId: 'demo-app-id' },
    support: { email: 'support@sunup.example', phone: '+18005550199' },
  },
} satisfies ExpoConfig;
