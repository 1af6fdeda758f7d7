import type { CallableContracts } from '@/domain/contract';

export const rewardContracts = {} satisfies CallableContracts;

export interface RewardResponses {}
