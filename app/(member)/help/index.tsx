import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ChatTab } from '@/components/support/ChatTab';
import { EmailTab } from '@/components/support/EmailTab';

export default function HelpRoute(): ReactElement {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  return tab === 'email' ? <EmailTab /> : <ChatTab />;
}
