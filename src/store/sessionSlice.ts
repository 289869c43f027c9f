import { SessionService } from '../modules/auth/services/SessionService';
import type { Account, LicenceRefusal } from '../modules/auth/types';
import { isLicenceActive } from '../modules/auth/utils/licence';
import type { AccountServices } from '../services/createAccountServices';
import type { SliceCreator } from './types';

type SessionState =
  | { status: 'restoring' | 'restoreFailed' | 'signedOut' | 'expired' | 'signedIn' }
  | { status: 'licenceRefused'; refusal: LicenceRefusal };

export interface SessionSlice {
  session: SessionState;
  account: Account | null;
  isReadOnly: boolean;
  /** The render errors of this session. */
  crashCount: number;
  recordCrash(): void;
  restoreSession(): Promise<void>;
  signIn(): Promise<'completed' | 'cancelled'>;
  signOut(): Promise<void>;
  checkLicence(): Promise<void>;
  updateReadOnly(): void;
}

export const createSessionSlice: SliceCreator<SessionSlice> =
  ({ platform }) =>
  (set, get, store) => {
    const sessionService = new SessionService(platform, {
      onUnauthorized: (services) => void (isCurrentAccount(services) && endSession('expired')),
      onLicenceRefused: (services) => void refuseLicence(services),
    });
    /** Resolves once the previous account's token is removed and its database is closed. */
    let signOutCompletion = Promise.resolve();

    function isCurrentAccount(services: AccountServices): boolean {
      return get().account?.services === services;
    }

    function activateAccount(account: Account): void {
      set({ account, session: { status: 'signedIn' }, isReadOnly: !isLicenceActive(account, Date.now()) });
    }

    async function refuseLicence(services: AccountServices): Promise<void> {
      const { account } = get();
      if (account?.services !== services) return;
      const refusal = await sessionService.storeRefusal(account);
      if (!isCurrentAccount(services)) return;
      get().interruptDrawing();
      set({ session: { status: 'licenceRefused', refusal } });
    }

    function endSession(status: 'signedOut' | 'expired'): Promise<void> {
      const { account, settings, isOnline, interruptDrawing } = get();
      interruptDrawing();
      // Every other slice describes the account's work, which the next user of the phone must not see.
      set({ ...store.getInitialState(), settings, isOnline, session: { status } });
      if (account) signOutCompletion = sessionService.signOut(account.services);
      return signOutCompletion;
    }

    return {
      session: { status: 'restoring' },
      account: null,
      isReadOnly: false,
      crashCount: 0,

      recordCrash: () => set({ crashCount: get().crashCount + 1 }),

      restoreSession: async () => {
        try {
          const [account] = await Promise.all([sessionService.restoreAccount(), get().loadSettings()]);
          if (account) activateAccount(account);
          else set({ session: { status: 'signedOut' } });
        } catch (error) {
          console.error(error);
          set({ session: { status: 'restoreFailed' } });
        }
      },

      signIn: async () => {
        const idToken = await platform.googleTokenProvider.requestIdToken();
        if (idToken === null) return 'cancelled';
        await Promise.allSettled([signOutCompletion]);
        const result = await sessionService.signIn(idToken);
        if ('account' in result) activateAccount(result.account);
        else set({ session: { status: 'licenceRefused', refusal: result.refusal } });
        return 'completed';
      },

      signOut: () => endSession('signedOut'),

      checkLicence: async () => {
        const services = get().account?.services;
        if (!services) return;
        const session = await services.api.refreshSession();
        if (!isCurrentAccount(services)) return;
        const account = await sessionService.storeSession(services, session);
        if (isCurrentAccount(services)) activateAccount(account);
      },

      updateReadOnly: () => {
        const { account } = get();
        if (account) set({ isReadOnly: !isLicenceActive(account, Date.now()) });
      },
    };
  };
