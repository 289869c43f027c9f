import { create } from 'zustand';

interface AccountChooserState {
  /** Set while the chooser is open. */
  resolveEmail: ((email: string | null) => void) | null;
}

export const useAccountChooser = create<AccountChooserState>(() => ({ resolveEmail: null }));

/** Returns an ID token that only the development server accepts. Without `presetEmail`, it opens the chooser. */
export async function requestTestIdToken(presetEmail: string | null = null): Promise<string | null> {
  const email =
    presetEmail ??
    (await new Promise<string | null>((resolve) => useAccountChooser.setState({ resolveEmail: resolve })));
  useAccountChooser.setState({ resolveEmail: null });
  return email && `dev:${email}`;
}
