/** The contract between the app and the callable functions. */
import {z} from 'zod';
import type {CounterSettings} from './counter';
import {counterSettingsSchema, settingsFields} from './counterSettings';
import {crashReportSchema} from './crashReport';
import {INVITE_ROLES, type InviteRole} from './documents';
import {
  calendarDateSchema,
  createNameSchema,
  deltaSchema,
  idSchema,
  inviteTokenSchema,
  secretHashSchema,
  timeZoneSchema,
  valueSchema,
  versionSchema,
} from './fieldSchemas';
import {
  MAX_API_KEY_LABEL_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_OPERATIONS_PER_REQUEST,
} from './limits';

const displayName = createNameSchema(MAX_DISPLAY_NAME_LENGTH);
const role = z.enum(INVITE_ROLES);
const emptyRequest = z.object({}).nullish();
const counterRequest = z.object({counterId: idSchema});
const operationRequest = counterRequest.extend({opId: idSchema});
const memberRequest = counterRequest.extend({deviceId: idSchema});
const inviteRequest = z.object({token: inviteTokenSchema});

export const requestSchemas = {
  registerDevice: z.object({displayName, secretHash: secretHashSchema}),
  restoreDevice: z.object({recoveryCode: z.string().max(200)}),
  replaceRecoveryCode: z.object({secretHash: secretHashSchema}),
  updateDisplayName: z.object({displayName}),
  getDataSummary: emptyRequest,
  exportDeviceData: z.object({cursor: z.string().max(1000).nullish()}),
  deleteDeviceData: emptyRequest,
  getServerTime: emptyRequest,
  reportCrash: crashReportSchema,

  createCounter: counterRequest
    .extend({groupId: idSchema.nullish()})
    .and(counterSettingsSchema),
  updateCounter: counterRequest.extend(
    z.object(settingsFields).partial().shape,
  ),
  /** Turns a passed countdown into a days-since counter that starts on the event's date. */
  convertCountdown: counterRequest.extend({timeZone: timeZoneSchema}),
  deleteCounter: counterRequest,

  changeCounter: counterRequest.extend({
    operations: z
      .array(z.object({opId: idSchema, delta: deltaSchema}))
      .min(1)
      .max(MAX_OPERATIONS_PER_REQUEST),
  }),
  setCounter: operationRequest.extend({
    value: valueSchema,
    expectedVersion: versionSchema,
  }),
  resetCounter: operationRequest.extend({
    expectedVersion: versionSchema.optional(),
    localDate: calendarDateSchema.optional(),
  }),
  undoOperation: operationRequest.extend({targetOpId: idSchema}),

  createInvite: counterRequest.extend({role}),
  getInvitePreview: inviteRequest,
  joinCounter: inviteRequest,
  revokeInvite: inviteRequest,
  removeMember: memberRequest,
  changeMemberRole: memberRequest.extend({role}),
  transferOwnership: memberRequest,
  leaveCounter: counterRequest,
  updateMembership: counterRequest.extend({
    groupId: idSchema.nullable().optional(),
    isMuted: z.boolean().optional(),
  }),

  createApiKey: z.object({
    label: createNameSchema(MAX_API_KEY_LABEL_LENGTH),
    kind: z.enum(['personal', 'phone']).default('personal'),
  }),
  revokeApiKey: z.object({keyId: idSchema}),
  verifyPurchase: z.object({
    store: z.enum(['apple', 'google']),
    /** Apple's signed transaction or Google's purchase token. */
    token: z.string().min(1).max(20_000),
    /** Only an explicit restore moves a purchase from another identity. */
    isRestore: z.boolean().default(false),
  }),
};

export interface WriteResult {
  value: number;
  version: number;
}

export interface InvitePreview {
  counterId: string;
  /** Includes a countdown's `targetAt`, for a client that does not know its zone. */
  settings: CounterSettings & {targetAt?: number};
  value: number;
  /** Start of a countdown's progress ring; the creation time for other types. */
  scheduledAt: number;
  role: InviteRole;
  ownerName: string;
  memberCount: number;
  isFull: boolean;
  isMember: boolean;
}

export interface DataSummary {
  ownedCounterCount: number;
  joinedCounterCount: number;
  changeCount: number;
  groupCount: number;
  reminderCount: number;
  apiKeyCount: number;
}

export interface DataExportPage {
  /** Stored documents by collection name, to be appended to those of earlier pages. */
  collections: Record<string, object[]>;
  nextCursor: string | null;
}

interface ResponseBodies {
  restoreDevice: {customToken: string};
  replaceRecoveryCode: {customToken: string};
  getDataSummary: DataSummary;
  exportDeviceData: DataExportPage;
  getServerTime: {nowMs: number};
  changeCounter: WriteResult & {isClamped: boolean};
  setCounter: WriteResult;
  resetCounter: WriteResult;
  undoOperation: WriteResult;
  createInvite: {token: string; expiresAt: number};
  getInvitePreview: InvitePreview;
  joinCounter: {counterId: string};
  createApiKey: {apiKey: string; keyId: string};
}

export type CallableName = keyof typeof requestSchemas;

/** What a caller sends. */
export type CallableRequest<Name extends CallableName> = z.input<
  (typeof requestSchemas)[Name]
>;

/** What a handler receives, after normalization and defaults. */
export type ParsedRequest<Name extends CallableName> = z.output<
  (typeof requestSchemas)[Name]
>;

export type CallableResponse<Name extends CallableName> =
  Name extends keyof ResponseBodies ? ResponseBodies[Name] : void;
