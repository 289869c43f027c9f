import type { ReactNode } from 'react';

import LicenceRefusedScreen from '../modules/auth/screens/LicenceRefusedScreen';
import SignInScreen from '../modules/auth/screens/SignInScreen';
import { useAppStore } from '../store/hooks';
import AccountProvider from './AccountProvider';
import CrashView from './CrashView';
import StartupView from './StartupView';
import { useAppLifecycle } from './useAppLifecycle';

interface AuthenticationGuardProps {
  children: ReactNode;
}

/** Renders `children` only for a signed-in account whose licence the server has not refused. */
export default function AuthenticationGuard({ children }: AuthenticationGuardProps) {
  const session = useAppStore((state) => state.session);
  const account = useAppStore((state) => state.account);
  const restoreSession = useAppStore((state) => state.restoreSession);
  useAppLifecycle();

  if (session.status === 'restoring') return <StartupView />;
  if (session.status === 'restoreFailed') return <CrashView onRestart={restoreSession} />;
  if (session.status === 'licenceRefused') return <LicenceRefusedScreen refusal={session.refusal} />;
  if (!account) return <SignInScreen isSessionExpired={session.status === 'expired'} />;
  return (
    <AccountProvider key={account.user.id} account={account}>
      {children}
    </AccountProvider>
  );
}
