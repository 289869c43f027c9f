import { applicationId } from 'expo-application';
import { AuthRequest, type AuthSessionResult, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import { Linking, Platform } from 'react-native';

import { environment } from '../../config/environment';
import { REQUEST_TIMEOUT_MS } from '../../config/limits';
import type { GoogleTokenProvider } from '../types';

const LATE_REDIRECT_TIMEOUT_MS = 1000;

/** Resolves with null if `promise` has not settled after `timeoutMs`. */
async function waitWithTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

/** Android races the app's resume against the redirect, so it can report `dismiss` for a successful sign-in. */
async function promptForAuthorization(request: AuthRequest): Promise<AuthSessionResult> {
  let resolveRedirect: (url: string) => void;
  const redirect = new Promise<string>((resolve) => {
    resolveRedirect = resolve;
  });
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (url.startsWith(request.redirectUri)) resolveRedirect(url);
  });

  try {
    const result = await request.promptAsync(discovery);
    if (result.type !== 'dismiss') return result;
    const redirectUrl = await waitWithTimeout(redirect, LATE_REDIRECT_TIMEOUT_MS);
    return redirectUrl ? request.parseReturnUrl(redirectUrl) : result;
  } finally {
    subscription.remove();
  }
}

/** Signs in with the authorization code flow and PKCE, which needs no client secret. */
export const googleTokenProvider: GoogleTokenProvider = {
  async requestIdToken() {
    const clientId = Platform.OS === 'ios' ? environment.googleIosClientId : environment.googleAndroidClientId;
    if (!clientId) throw new Error(`EXPO_PUBLIC_GOOGLE_${Platform.OS.toUpperCase()}_CLIENT_ID is not set`);
    const redirectUri = `${applicationId}:/oauthredirect`;
    const request = new AuthRequest({
      clientId,
      redirectUri,
      scopes: ['openid', 'email', 'profile'],
      prompt: Prompt.SelectAccount,
    });

    const result = await promptForAuthorization(request);
    if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error;
    if (result.type !== 'success') return null;

    const { code } = result.params;
    if (!code || !request.codeVerifier) throw new Error('The Google redirect holds no authorization code');
    const exchange = exchangeCodeAsync(
      { clientId, redirectUri, code, extraParams: { code_verifier: request.codeVerifier } },
      discovery,
    );
    const tokens = await waitWithTimeout(exchange, REQUEST_TIMEOUT_MS);
    if (!tokens?.idToken) throw new Error(`The code exchange returned no idToken within ${REQUEST_TIMEOUT_MS} ms`);
    return tokens.idToken;
  },
};
