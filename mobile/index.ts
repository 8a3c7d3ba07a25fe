import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { defineBackgroundRefresh } from '@/app/defineBackgroundRefresh';
import { Root } from '@/app/Root';
import { getApiUrl } from '@/services/api/apiUrl';
import { appUpdates } from '@/services/appUpdates/appUpdates';

appUpdates.cacheApp();
defineBackgroundRefresh(getApiUrl());
registerRootComponent(() => createElement(Root, { apiUrl: getApiUrl() }));
