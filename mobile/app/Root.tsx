import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { StorageErrorView } from '@/components/sync/StorageErrorView';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { ReducedMotionContext, useReducedMotionSetting } from '@/hooks/useReducedMotion';
import { SessionContext } from '@/hooks/useSession';
import { useSessionLifecycle } from '@/hooks/useSessionLifecycle';
import '@/lib/i18n';
import { deferComponent } from '@/components/deferComponent';
import type { BillingFactory } from '@/services/billing';
import { SignedInApp } from './SignedInApp';
import { ThemeProvider } from './ThemeProvider';

/** The app's outside parts, handed in by an entry point. */
interface RootProps {
  apiUrl: string;
  /** Without it, the paywall says that purchases are not available. */
  createBilling?: BillingFactory;
}

const SignInView = deferComponent('SignInView');

void preventAutoHideAsync();

function SessionGate({ apiUrl, createBilling }: RootProps): ReactNode {
  const { state, signIn, resumeSession } = useSessionLifecycle(apiUrl);
  useEffect(() => {
    if (state.status !== 'loading') hideSplashScreen();
    // Unmounting means that the error boundary took over.
    return state.status === 'loading' ? hideSplashScreen : undefined;
  }, [state.status]);

  if (state.status === 'failed') return <StorageErrorView error={state.error} onRetry={resumeSession} />;
  if (state.status === 'loading') return null;
  if (state.status === 'signedOut')
    return <SignInView apiUrl={apiUrl} expiredEmail={state.expiredEmail} onSignedIn={signIn} />;
  return (
    <Provider store={state.session.store}>
      <SessionContext value={state.session}>
        <SignedInApp createBilling={createBilling} />
      </SessionContext>
    </Provider>
  );
}

export function Root(props: RootProps): ReactNode {
  return (
    <SafeAreaProvider>
      <ReducedMotionContext value={useReducedMotionSetting()}>
        <ThemeProvider>
          <StatusBar style="light" />
          <ErrorBoundary>
            <SessionGate {...props} />
          </ErrorBoundary>
        </ThemeProvider>
      </ReducedMotionContext>
    </SafeAreaProvider>
  );
}
