import type {
  CallInput,
  CallName,
  CallReply,
  MobilityProfile,
} from '@evenway/core';
import { createHttpBackend } from '../mobile/src/lib/httpBackend.ts';
import type { LocalFile } from '../mobile/src/ports/files.ts';
import type { DevBackend } from './backend.ts';

export interface Profile {
  email: string;
  nickname: string;
  mobilityProfile: MobilityProfile;
}

/** Rejects if the server refuses. A file's `uri` is a data: URI. */
type Call = <Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
  file?: LocalFile,
) => Promise<CallReply<Name>>;

export interface ApiUser extends Profile {
  id: string;
  call: Call;
}

type Server = Pick<DevBackend, 'url' | 'inbox'>;

function caller(url: string, accessToken?: string): Call {
  const backend = createHttpBackend(url, async ({ uri }) =>
    (await fetch(uri)).blob(),
  );
  return async (name, input, file) => {
    const options = { language: 'en', accessToken, file } as const;
    const result = await backend.call(name, input, options);
    if (!result.ok) {
      throw new Error(`${name} failed: ${JSON.stringify(result.failure)}`);
    }
    return result.reply;
  };
}

export async function signInWithMailedCode(
  { url, inbox }: Server,
  email: string,
): Promise<CallReply<'signIn'>> {
  const call = caller(url);
  await call('requestCode', { email });
  return call('signIn', { email, code: await inbox.nextCode(email) });
}

/** Someone who uses the API directly, with no screens. */
export async function signUp(
  server: Server,
  profile: Profile,
): Promise<ApiUser> {
  const { email, ...choices } = profile;
  const { accessToken, user } = await signInWithMailedCode(server, email);
  const call = caller(server.url, accessToken);
  await call('updateMe', choices);
  return { ...profile, id: user.id, call };
}
