import type { Agenda } from '@pawmanac/core/care/agenda';
import type { CareState } from '@pawmanac/core/care/careState';
import { lruMemoize } from '@reduxjs/toolkit';
import { getDeviceTimeZone } from '@/lib/care/deviceTimeZone';
import { selectAgenda, selectCareState, selectIsCareLoaded } from '@/redux/selectors/care';
import { useCurrentMinute } from '../useClock';
import { useStoreSelector } from '../useSession';

/** Reading the time zone is a native call, so it is made once a minute rather than on each render. */
const getTimeZoneAtMinute = lruMemoize((_minute: number) => getDeviceTimeZone());

/** Undefined until the history has loaded. */
export function useCareState(): CareState | undefined {
  const timeZone = getTimeZoneAtMinute(useCurrentMinute());
  return useStoreSelector((state) =>
    selectIsCareLoaded(state) ? selectCareState(state, timeZone) : undefined,
  );
}

/** Undefined until the history has loaded. */
export function useAgenda(): Agenda | undefined {
  const now = useCurrentMinute();
  const timeZone = getTimeZoneAtMinute(now);
  return useStoreSelector((state) =>
    selectIsCareLoaded(state) ? selectAgenda(state, timeZone, now) : undefined,
  );
}
