import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useStackOptions } from '@/hooks/common/useStackOptions';

export default function SignedOutLayout(): ReactElement {
  return <Stack screenOptions={useStackOptions()} />;
}
