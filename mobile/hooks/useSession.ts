import { createContext, useContext } from 'react';
import { useSelector } from 'react-redux';
import type { Session } from '@/redux/session';
import type { RootState } from '@/redux/store';

export const SessionContext = createContext<Session | undefined>(undefined);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession was called outside SessionContext');
  return session;
}

export const useStoreSelector = useSelector.withTypes<RootState>();
