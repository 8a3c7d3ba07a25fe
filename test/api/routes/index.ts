import { ACCOUNT_ROUTES } from './accountRoutes';
import { COMMUNITY_ROUTES } from './communityRoutes';
import { DIARY_ROUTES } from './diaryRoutes';
import { BACK_OFFICE_ROUTES, WEB_APP_ROUTES } from './pageRoutes';

export const API_ROUTES = { ...ACCOUNT_ROUTES, ...DIARY_ROUTES, ...COMMUNITY_ROUTES };
export const ALL_ROUTES = { ...API_ROUTES, ...BACK_OFFICE_ROUTES, ...WEB_APP_ROUTES };
