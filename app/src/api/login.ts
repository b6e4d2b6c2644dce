import { tokensSchema, type Tokens } from '@kitesurf/domain/auth';
import { createStore } from 'zustand';
import type { SecureStore } from '../device/device';
import { AppError, hasErrorCode } from './app-error';
import { readData, type ApiClient, type Authorize } from './client';

const TOKENS_KEY = 'tokens';
const UNREVOKED_TOKEN_KEY = 'unrevoked-refresh-token';

/** This device's login. Only a sign-out or a refusal by the server ends it, never a network error. */
export class Login {
  /** `tokens` is undefined until the secure store has been read. */
  readonly store = createStore<{ tokens?: Tokens | null }>(() => ({}));
  private renewal: Promise<void> | null = null;

  constructor(
    private readonly secureStore: SecureStore,
    private readonly publicApi: ApiClient,
  ) {}

  get accessToken(): string {
    return this.store.getState().tokens?.accessToken ?? '';
  }

  async restoreTokens(): Promise<void> {
    try {
      const stored = await this.secureStore.getItem(TOKENS_KEY);
      this.store.setState({ tokens: stored ? tokensSchema.parse(JSON.parse(stored)) : null });
    } catch {
      // Android cannot decrypt a store that was restored from another phone's backup.
      this.store.setState({ tokens: null });
    }
  }

  async signIn(tokens: Tokens): Promise<void> {
    this.store.setState({ tokens });
    await this.secureStore.setItem(TOKENS_KEY, JSON.stringify(tokens));
  }

  async signOut(): Promise<void> {
    const { tokens } = this.store.getState();
    this.store.setState({ tokens: null });
    await this.secureStore.removeItem(TOKENS_KEY);
    if (tokens) await this.secureStore.setItem(UNREVOKED_TOKEN_KEY, tokens.refreshToken);
    await this.revokeEndedLogin();
  }

  /** Concurrent calls share one request. */
  renewTokens(): Promise<void> {
    this.renewal ??= this.requestTokens().finally(() => {
      this.renewal = null;
    });
    return this.renewal;
  }

  readonly authorize: Authorize = async (send) => {
    const usedToken = this.accessToken;
    const riderId = this.store.getState().tokens?.riderId;
    try {
      return await send({ authorization: `Bearer ${usedToken}` });
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated')) throw error;
      if (usedToken === this.accessToken) await this.renewTokens();
      // A request from before a sign-out must not be repeated as the next rider.
      if (riderId !== this.store.getState().tokens?.riderId) throw error;
      return send({ authorization: `Bearer ${this.accessToken}` });
    }
  };

  private async requestTokens(): Promise<void> {
    const { tokens } = this.store.getState();
    if (!tokens) throw new AppError('unauthenticated');
    try {
      const renewed = await readData(
        this.publicApi.POST('/auth/refresh', { body: { refreshToken: tokens.refreshToken } }),
      );
      if (this.store.getState().tokens === tokens) await this.signIn(renewed);
    } catch (error) {
      if (hasErrorCode(error, 'unauthenticated') && this.store.getState().tokens === tokens) {
        await this.signOut();
      }
      throw error;
    }
  }

  /** Tells the server of a sign-out that it has not heard of yet. */
  async revokeEndedLogin(): Promise<void> {
    try {
      const refreshToken = await this.secureStore.getItem(UNREVOKED_TOKEN_KEY);
      if (!refreshToken) return;
      await this.publicApi.POST('/auth/sign-out', { body: { refreshToken } });
      await this.secureStore.removeItem(UNREVOKED_TOKEN_KEY);
    } catch {
      // The token stays stored, for another attempt when the app is next active.
    }
  }
}
