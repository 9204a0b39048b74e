import { userSchema, type CallReply, type User } from '@evenway/core';
import type { Device } from '../ports/device.ts';
import { loadDrafts, type Drafts } from './drafts.ts';
import { outboxEntrySchema } from './outboxEntry.ts';
import { openReplyCache, type ReplyCache } from './replyCache.ts';
import { createShelves, type Shelf, type StorageProblem } from './shelf.ts';
import {
  createSignedInClient,
  keepCredentials,
  loadCredentials,
  type ClientListener,
  type Credentials,
  type SignedInClient,
} from './signedInClient.ts';
import {
  mapPackName,
  openTrailCopies,
  type TrailCopies,
} from './trailCopies.ts';
import { openWalkJournal, type WalkJournal } from './walkJournal.ts';

/** One user's line to the server, and all that the phone keeps for them. */
export interface Account {
  userId: string;
  client: SignedInClient;
  cache: ReplyCache;
  trails: TrailCopies;
  journal: WalkJournal;
  drafts: Drafts;
  outbox: Shelf;
  profile: Shelf;
  erase(): Promise<void>;
}

export interface Accounts {
  current: Account | null;
  /** Opens the last sign-in, with no network. */
  restore(): Promise<User | null>;
  signIn(reply: CallReply<'signIn'>): Promise<void>;
  /** Unsent work and saved trails stay, for the user's next sign-in. */
  signOut(): Promise<void>;
}

interface AccountListener extends ClientListener {
  onStorageProblem(problem: StorageProblem): void;
}

async function openAccount(
  device: Device,
  credentials: Credentials,
  listener: AccountListener,
): Promise<Account> {
  const { userId } = credentials;
  const shelves = createShelves(device, userId, listener.onStorageProblem);
  const trails = openTrailCopies(shelves.open('trails'));
  const outbox = shelves.open('outbox');
  return {
    userId,
    client: createSignedInClient(device, credentials, listener),
    cache: await openReplyCache(shelves.open('cache')),
    journal: openWalkJournal(shelves.open('walks')),
    drafts: await loadDrafts(shelves.open('drafts'), device.photos),
    profile: shelves.open('profile'),
    trails,
    outbox,
    async erase() {
      const saved = await trails.listSaved();
      const unsent = (await outbox.readAll('', outboxEntrySchema)) ?? [];
      await shelves.wipe();
      await Promise.allSettled([
        ...saved.map(({ summary }) =>
          device.mapPacks.remove(mapPackName(userId, summary.id)),
        ),
        ...unsent
          .filter(entry => entry.kind === 'photo')
          .map(({ file }) => device.photos.discard(file)),
      ]);
    },
  };
}

export function createAccounts(
  device: Device,
  listener: AccountListener,
): Accounts {
  const accounts: Accounts = {
    current: null,
    async restore() {
      const credentials = await loadCredentials(device);
      if (!credentials) {
        return null;
      }
      const account = await openAccount(device, credentials, listener);
      // The iOS keychain outlives the app, so tokens alone are no sign-in.
      const user = await account.profile.read('user', userSchema);
      accounts.current = user && account;
      return user;
    },
    async signIn({ user, ...tokens }) {
      const credentials = await keepCredentials(device, user.id, tokens);
      const account = await openAccount(device, credentials, listener);
      await account.profile.write({ user });
      accounts.current = account;
    },
    async signOut() {
      const account = accounts.current;
      accounts.current = null;
      await Promise.all([
        account?.client.signOut(),
        account?.profile.remove(['user']),
        account?.cache.clear(),
        account?.drafts.clear(),
      ]);
    },
  };
  return accounts;
}
