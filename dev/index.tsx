import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { defineBackgroundRefresh } from '@/app/defineBackgroundRefresh';
import { Root } from '@/app/Root';
import type { BillingFactory } from '@/services/billing';
import { createLocalBilling } from './client/localBilling';

/** The API runs on the host that served this bundle; `npm run dev` passes its port. */
function getApiUrl(): string {
  const metroHost = Constants.expoConfig?.hostUri;
  const { hostname, port } = new URL(metroHost ? `http://${metroHost}` : window.location.origin);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? port}`;
}

const apiUrl = getApiUrl();
const createBilling: BillingFactory = (credentials) => createLocalBilling(apiUrl, credentials);

function DevRoot(): ReactNode {
  return <Root apiUrl={apiUrl} createBilling={createBilling} />;
}

defineBackgroundRefresh(apiUrl);
registerRootComponent(DevRoot);
