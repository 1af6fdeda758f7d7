import type { Area } from '../definitions';
import { cancelUncommittedRequest } from './cancelUncommittedRequest';

export const requestArea = {
  callables: { cancelUncommittedRequest },
} satisfies Area;
