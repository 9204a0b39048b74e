import type {
  CallName,
  CallReply,
  calls,
  callsByTopic,
  CheckedInput,
  Language,
} from '@evenway/core';
import type { SerializedJson } from '../lib/serializedJson.ts';

/** The reply of a call that returns a file's text. */
export interface Download {
  fileName: string;
  contentType: string;
  text: string | AsyncIterable<string>;
}

export interface Caller {
  userId: string;
  sessionId: string;
  readonly language: Language;
  /** The caller's IP address. */
  readonly ip: string;
  /** The bytes sent in the call's `fileField`. */
  file: Buffer;
}

type Spec<Name extends CallName> = (typeof calls)[Name];

type CallerOf<Name extends CallName> = Omit<
  Caller,
  | (Spec<Name> extends { anonymous: true } ? 'userId' | 'sessionId' : never)
  | (Spec<Name> extends { fileField: string } ? never : 'file')
>;

type ReplyOf<Name extends CallName> =
  CallReply<Name> extends string
    ? Download
    : CallReply<Name> | SerializedJson<CallReply<Name>>;

export type Handlers = {
  [Name in CallName]: (
    input: CheckedInput<Name>,
    caller: CallerOf<Name>,
  ) => ReplyOf<Name> | Promise<ReplyOf<Name>>;
};

/** A handler for each call in one of the contract's tables. */
export type TopicHandlers<Topic extends keyof typeof callsByTopic> = Pick<
  Handlers,
  keyof (typeof callsByTopic)[Topic] & CallName
>;
