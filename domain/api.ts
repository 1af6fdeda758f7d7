import type { z } from 'zod/v3';
import { atmContracts, type AtmResponses } from './atms/api';
import { authContracts, type AuthResponses } from './auth/api';
import { cardContracts, type CardResponses } from './card/api';
import type { IdempotentRequest } from './contract';
import { disputeContracts, type DisputeResponses } from './disputes/api';
import { employerContracts, type EmployerResponses } from './employers/api';
import { ledgerContracts, type LedgerResponses } from './ledger/api';
import { payContracts, type PayResponses } from './pay/api';
import { requestContracts, type RequestResponses } from './requests/api';
import { rewardContracts, type RewardResponses } from './rewards/api';
import { statementContracts, type StatementResponses } from './statements/api';
import { supportContracts, type SupportResponses } from './support/api';
import { transferContracts, type TransferResponses } from './transfers/api';

/** Every callable by name. The server, the app and the CLI derive their types from this table. */
export const callableContracts = {
  ...atmContracts,
  ...authContracts,
  ...cardContracts,
  ...disputeContracts,
  ...employerContracts,
  ...ledgerContracts,
  ...payContracts,
  ...requestContracts,
  ...rewardContracts,
  ...statementContracts,
  ...supportContracts,
  ...transferContracts,
};

type CallableResponses = AtmResponses &
  AuthResponses &
  CardResponses &
  DisputeResponses &
  EmployerResponses &
  LedgerResponses &
  PayResponses &
  RequestResponses &
  RewardResponses &
  StatementResponses &
  SupportResponses &
  TransferResponses;

type Contracts = typeof callableContracts;

export type CallableName = keyof Contracts;
export type AccessOf<Name extends CallableName> = Contracts[Name]['access'];
/** The request as a client sends it. */
export type InputOf<Name extends CallableName> = z.input<Contracts[Name]['request']>;
/** The request as a handler receives it, parsed and normalized. */
export type RequestOf<Name extends CallableName> = z.output<Contracts[Name]['request']>;
export type ResponseOf<Name extends CallableName> = CallableResponses[Name];

/** The member callables that commit at most once per idempotency key. */
export type IdempotentCallableName = Exclude<
  {
    [Name in CallableName]: [AccessOf<Name>, InputOf<Name>] extends ['member', IdempotentRequest]
      ? Name
      : never;
  }[CallableName],
  'cancelUncommittedRequest'
>;
