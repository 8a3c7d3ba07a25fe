import { isMuted } from '@pawmanac/core/care/careState';
import { deriveId } from '@pawmanac/core/ids';
import { buildCreate } from '@pawmanac/core/sync/writes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntities } from '@/hooks/useEntities';
import { useStoreSelector } from '@/hooks/useSession';
import { useWrites } from '@/hooks/useWrites';
import { SwitchRow } from '../ui/SwitchRow';

/** Turns this user's alerts for a pet, a reminder or a medicine on and off. */
export function MuteSwitch({ targetId, label }: { targetId: string; label: string }): ReactNode {
  const { t } = useTranslation();
  const mutes = useEntities('mute');
  const userId = useStoreSelector((state) => state.account.user.id);
  const { trySaveWrites } = useWrites();

  function saveMute(isOn: boolean): void {
    const id = mutes.find((mute) => mute.targetId === targetId)?.id ?? deriveId('mute', targetId);
    void trySaveWrites([buildCreate({ type: 'mute', space: userId, id }, { targetId, isMuted: !isOn })]);
  }

  return (
    <SwitchRow
      label={label}
      hint={t('alerts.muteHint')}
      isOn={!isMuted(mutes, targetId)}
      onChange={saveMute}
    />
  );
}
