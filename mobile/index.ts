import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Root } from '@/app/Root';
import { getApiUrl } from '@/services/api/apiUrl';

registerRootComponent(() => createElement(Root, { apiUrl: getApiUrl() }));
