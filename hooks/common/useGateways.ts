import { createContext, useContext } from 'react';
import type { AppGateways } from '@/services/gateways';

export const GatewaysContext = createContext<AppGateways | null>(null);

export function useGateways(): AppGateways {
  const gateways = useContext(GatewaysContext);
  if (!gateways) throw new Error('useGateways was called outside GatewaysContext');
  return gateways;
}
