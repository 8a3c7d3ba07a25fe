import type { Credentials } from '@pawmanac/core/accounts/user';
import { useCallback, useEffect, useState } from 'react';
import { openSession, type Session } from '@/redux/session';
import { loadCredentials, saveCredentials } from '@/services/credentials';

type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut'; expiredEmail?: string }
  | { status: 'signedIn'; session: Session }
  | { status: 'failed'; error: unknown };

export function useSessionLifecycle(apiUrl: string): {
  state: SessionState;
  signIn: (credentials: Credentials) => Promise<void>;
  /** Opens the session of the stored credentials. */
  resumeSession: () => void;
} {
  const [state, setState] = useState<SessionState>({ status: 'loading' });

  const startSession = useCallback(
    async (credentials: Credentials): Promise<void> => {
      const session = await openSession({
        apiUrl,
        credentials,
        onEnd: (reason) =>
          setState({
            status: 'signedOut',
            expiredEmail: reason === 'expired' ? credentials.user.email : undefined,
          }),
        onFailure: (error) => setState({ status: 'failed', error }),
      });
      setState({ status: 'signedIn', session });
    },
    [apiUrl],
  );

  const resumeSession = useCallback(() => {
    loadCredentials()
      .then((credentials) => (credentials ? startSession(credentials) : setState({ status: 'signedOut' })))
      .catch((error: unknown) => setState({ status: 'failed', error }));
  }, [startSession]);
  useEffect(resumeSession, [resumeSession]);

  // After a crash the app mounts again, and two sessions must not sync one database.
  const activeSession = state.status === 'signedIn' ? state.session : undefined;
  useEffect(() => () => void activeSession?.close(), [activeSession]);

  async function signIn(credentials: Credentials): Promise<void> {
    await saveCredentials(credentials);
    await startSession(credentials).catch((error: unknown) => setState({ status: 'failed', error }));
  }

  return { state, signIn, resumeSession };
}
