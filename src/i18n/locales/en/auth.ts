export default {
  tagline: 'Survey and inspect your assets,\nwith or without a connection.',
  continueWithGoogle: 'Continue with Google',
  signingIn: 'Signing in…',
  accountHint: 'Use the account your organization registered.',
  offline: 'You are offline. Connect to sign in.',
  failed: 'Sign-in failed',
  cancelled: 'Sign-in was cancelled.',
  sessionExpired: 'Your session has ended. Sign in again: your work is still on this phone.',
  licenceRefused: 'No active licence, contact your administrator',
  pendingKept_one: '1 change is kept on this phone. You can sync it when your licence is active again.',
  pendingKept_other:
    '{{count, number}} changes are kept on this phone. You can sync them when your licence is active again.',
  checkAgain: 'Check again',
  signOut: 'Sign out',
};
