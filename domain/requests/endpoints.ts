import type { z } from 'zod';
import type {
  AccountResults,
  accountSchemas,
  StaffAdminResults,
  staffAdminSchemas,
} from './accounts';
import type { bedsideCallSchemas, BedsideResults, bedsideSchemas } from './bedside';
import type { CallPointResults, callPointSchemas } from './callPoints';
import type { CallResults, callSchemas } from './calls';
import type { CareTeamResults, careTeamSchemas } from './careTeams';
import type { ChatResults, chatSchemas, TranslationResults, translationSchemas } from './chat';
import type { HelpResults, helpSchemas } from './help';
import type { HospitalResults, hospitalSchemas } from './hospital';
import type { NoticeResults, noticeSchemas } from './notices';
import type { OverviewResults, overviewSchemas } from './overview';
import type { SharedPostResults, sharedPostSchemas } from './sharedPosts';
import type { scheduleSchemas } from './shifts';

/** An operation that is absent from `Results` returns null. */
export type ResultOf<Results, Name> = Name extends keyof Results ? Results[Name] : null;

type Contracts<Schemas, Results> = {
  [Name in keyof Schemas]: { input: z.input<Schemas[Name]>; result: ResultOf<Results, Name> };
};

/** The callable functions and the operations that each dispatches. */
export interface Endpoints {
  handleCallRequest: Contracts<typeof callSchemas, CallResults> &
    Contracts<typeof careTeamSchemas, CareTeamResults> &
    Contracts<typeof bedsideCallSchemas, BedsideResults> &
    Contracts<typeof callPointSchemas, CallPointResults> &
    Contracts<typeof helpSchemas, HelpResults> &
    Contracts<typeof chatSchemas, ChatResults>;
  handleAccountRequest: Contracts<typeof accountSchemas, AccountResults> &
    Contracts<typeof bedsideSchemas, BedsideResults> &
    Contracts<typeof sharedPostSchemas, SharedPostResults> &
    Contracts<typeof noticeSchemas, NoticeResults>;
  handleAdminRequest: Contracts<typeof scheduleSchemas, object> &
    Contracts<typeof hospitalSchemas, HospitalResults> &
    Contracts<typeof overviewSchemas, OverviewResults> &
    Contracts<typeof staffAdminSchemas, StaffAdminResults>;
  handleTranslationRequest: Contracts<typeof translationSchemas, TranslationResults>;
}

export type EndpointName = keyof Endpoints;
export type OperationName<Endpoint extends EndpointName> = keyof Endpoints[Endpoint] & string;

export type OperationInput<
  Endpoint extends EndpointName,
  Name extends OperationName<Endpoint>,
> = Endpoints[Endpoint][Name] extends { input: infer Input } ? Input : never;

export type OperationResult<
  Endpoint extends EndpointName,
  Name extends OperationName<Endpoint>,
> = Endpoints[Endpoint][Name] extends { result: infer Result } ? Result : never;
