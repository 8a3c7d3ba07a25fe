import { communityApi } from '@/redux/community/api';

/** The unseen answers to the user's questions, as of the last status request. */
export function useNewAnswerCount(): number {
  return communityApi.endpoints.getStatus.useQueryState(undefined).data?.newAnswerCount ?? 0;
}
