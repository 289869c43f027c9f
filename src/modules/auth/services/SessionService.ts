import type { ServicePlatform } from '../../../platform/types';
import { ApiError, signInWithGoogle, type Session } from '../../../services/api';
import { createAccountServices, type AccountServices } from '../../../services/createAccountServices';
import type { Account, AccountProfile, LicenceRefusal } from '../types';

const CREDENTIALS_KEY = 'credentials';
const PROFILE_KEY = 'profile';

interface Credentials {
  accountId: string;
  token: string;
}

/** Called with the account whose request was refused, which may no longer be the signed-in one. */
export interface SessionListener {
  onUnauthorized(services: AccountServices): void;
  onLicenceRefused(services: AccountServices): void;
}

/** Opens and closes accounts. It keeps the token and the cached profile, and never deletes an account's data. */
export class SessionService {
  constructor(
    private readonly platform: ServicePlatform,
    private readonly listener: SessionListener,
  ) {}

  /** Returns the account that was signed in at the last launch, without using the network. */
  async restoreAccount(): Promise<Account | null> {
    const json = await this.platform.secureStorage.getItem(CREDENTIALS_KEY);
    if (json === null) return null;

    const { accountId, token } = JSON.parse(json) as Credentials;
    const services = await this.openServices(accountId, token);
    const profile = await services.keyValues.get<AccountProfile>(PROFILE_KEY);
    if (profile) return { ...profile, services };

    // An iOS keychain item outlives an uninstall; the database does not.
    await this.signOut(services);
    return null;
  }

  /** Exchanges a Google ID token for an account, or describes why its licence was refused. */
  async signIn(idToken: string): Promise<{ account: Account } | { refusal: LicenceRefusal }> {
    try {
      const session = await signInWithGoogle(this.platform, idToken);
      const services = await this.openServices(session.user.id, session.token);
      return { account: await this.storeSession(services, session) };
    } catch (error) {
      if (error instanceof ApiError && error.kind === 'licence') return { refusal: await this.describeRefusal(error) };
      throw error;
    }
  }

  /** Stores the token and profile of a sign-in or a licence check. */
  async storeSession(
    services: AccountServices,
    { token, user, organizationName, serverTime }: Session,
  ): Promise<Account> {
    const profile: AccountProfile = { user, organizationName, serverTime, isLicenceRefused: false };
    const credentials: Credentials = { accountId: user.id, token };
    await Promise.all([
      services.keyValues.set(PROFILE_KEY, profile),
      this.platform.secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
    ]);
    return { ...profile, services };
  }

  /** Remembers the refusal, so that going offline does not bring editing back. */
  async storeRefusal({ services, ...profile }: Account): Promise<LicenceRefusal> {
    await services.keyValues.set(PROFILE_KEY, { ...profile, isLicenceRefused: true });
    const { total } = await services.pendingChanges.getCounts();
    return { email: profile.user.email, pendingCount: total };
  }

  /** Removes the token and the cached profile, and closes the account's database. */
  async signOut(services: AccountServices): Promise<void> {
    await this.platform.secureStorage.deleteItem(CREDENTIALS_KEY);
    await services.keyValues.delete(PROFILE_KEY);
    await services.close();
  }

  private async describeRefusal(error: ApiError): Promise<LicenceRefusal> {
    const params = error.body?.params ?? {};
    const email = String(params.email);
    if (typeof params.userId !== 'string') return { email, pendingCount: 0 };

    const services = await this.openServices(params.userId, null);
    const { total } = await services.pendingChanges.getCounts();
    await services.close();
    return { email, pendingCount: total };
  }

  private async openServices(accountId: string, token: string | null): Promise<AccountServices> {
    const services: AccountServices = await createAccountServices({
      platform: this.platform,
      accountId,
      token,
      onUnauthorized: () => this.listener.onUnauthorized(services),
      onLicenceRefused: () => this.listener.onLicenceRefused(services),
    });
    return services;
  }
}
