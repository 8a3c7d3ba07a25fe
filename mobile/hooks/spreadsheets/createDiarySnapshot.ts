import type { DiarySnapshot } from '@pawmanac/core/spreadsheets/model';
import { getDeviceTimeZone } from '@/lib/care/deviceTimeZone';
import { selectEntities } from '@/redux/selectors/entities';
import type { RootState } from '@/redux/store';

export function createDiarySnapshot(state: RootState): DiarySnapshot {
  return {
    userId: state.account.user.id,
    now: Date.now(),
    timeZone: getDeviceTimeZone(),
    listEntities: (type) => selectEntities(state, type),
  };
}
