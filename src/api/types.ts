import type { components } from './schema';

export type Schemas = components['schemas'];
export type Account = Schemas['Account'];
export type CloudProvider = Schemas['CloudProvider'];
export type ErrorCode = Schemas['ErrorCode'];
export type Problem = Schemas['Problem'];
export type Station = Schemas['Station'];
export type User = Schemas['User'];
