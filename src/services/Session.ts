import { ApiClient } from '../api/ApiClient';
import type { Account, ErrorCode } from '../api/types';
import type { HeadlessDevice } from '../device/types';
import { createSessionStore } from '../stores/sessionStore';
import { parseStoredValue, serializeStoredValue } from './storage/storedValue';

const ACCOUNT_KEY = 'account';

/** Who is signed in. Ending a session never touches inspections or photos. */
export class Session {
  readonly store = createSessionStore();
  readonly api: ApiClient;
  private isRestored = false;

  constructor(private readonly device: HeadlessDevice) {
    this.api = new ApiClient(device, {
      getToken: () => this.store.getState().token,
      handleTokenRejected: (problem) => void this.clear(problem.code),
    });
  }

  /** Loads the stored session. If the token is unreadable, as on a locked iPhone, a later call retries. */
  async restore(): Promise<void> {
    if (this.isRestored) return;
    const [token, accountText] = await Promise.all([
      this.device.tokenStore.readToken().catch(() => null),
      this.device.keyValueStore.getItem(ACCOUNT_KEY).catch(() => null),
    ]);
    if (token === null || this.isRestored) return;
    this.isRestored = true;
    this.store.setState({ token, account: parseStoredValue<Account>(accountText) });
  }

  async signIn(token: string, account: Account): Promise<void> {
    await this.device.tokenStore.writeToken(token);
    this.isRestored = true;
    this.store.setState({ token, account, signOutReason: null });
    await this.saveAccount(account);
  }

  /** Works offline too; the server then expires the unused token by itself. */
  async signOut(): Promise<void> {
    this.api.request((client) => client.DELETE('/auth/session')).catch(() => {});
    await this.clear(null);
  }

  /** Forgets a session that has already ended on the server. */
  async clear(signOutReason: ErrorCode | null): Promise<void> {
    this.store.setState({ token: null, account: null, signOutReason });
    await Promise.all([
      this.device.tokenStore.deleteToken(),
      this.device.keyValueStore.removeItem(ACCOUNT_KEY),
    ]);
  }

  async saveAccount(account: Account): Promise<void> {
    this.store.setState({ account });
    // The stored copy is a cache, so a full disk must not fail the caller.
    await this.device.keyValueStore
      .setItem(ACCOUNT_KEY, serializeStoredValue(account))
      .catch(() => {});
  }

  async refreshAccount(): Promise<void> {
    const { token } = this.store.getState();
    if (token === null) return;
    const sentAt = Date.now();
    const account = await this.api.request((client) => client.GET('/account'));
    const current = this.store.getState();
    const serverTime = Date.parse(account.serverTime);
    const isOutdated =
      current.account !== null && serverTime < Date.parse(current.account.serverTime);
    if (current.token !== token || isOutdated) return;
    // The server read its clock at some point of the round trip, so a slow link is not an offset.
    const closestPhoneTime = Math.min(Math.max(serverTime, sentAt), Date.now());
    this.store.setState({ clockOffsetMs: serverTime - closestPhoneTime });
    await this.saveAccount(account);
  }
}
