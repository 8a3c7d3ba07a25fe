import type { Entity } from '@pawmanac/core/entities/entity';
import type { ReactNode } from 'react';
import { useCanChange } from '@/hooks/useMembers';
import { useCloseSheet } from '@/hooks/useOverlays';
import { useWrites } from '@/hooks/useWrites';
import { Button } from '../ui/Button';

/** Closes the sheet and deletes `entity`, offering Undo beside `message`. Hidden from those who may not. */
export function DeleteEntryButton({
  entity,
  label,
  message,
}: {
  entity: Entity;
  label: string;
  message: string;
}): ReactNode {
  const closeSheet = useCloseSheet();
  const { deleteWithUndo } = useWrites();
  if (!useCanChange(entity)) return null;

  function deleteEntity(): void {
    closeSheet();
    void deleteWithUndo([entity], message);
  }

  return <Button variant="dangerSoft" icon="trash-outline" label={label} onPress={deleteEntity} />;
}
