import type { DueEntry } from '@pawmanac/core/care/careState';
import type { Completion } from '@pawmanac/core/care/completions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCompleteTasks } from '@/hooks/care/useCompleteTasks';
import { useCanChange } from '@/hooks/useMembers';
import { useStoreSelector } from '@/hooks/useSession';
import { useWrites } from '@/hooks/useWrites';
import { describeEntry } from '@/lib/care/alertMessage';
import { Button } from '../../ui/Button';
import { ControlIcon } from '../../ui/Icon';

interface AnswerButtonsProps {
  entry: DueEntry;
  /** Pills for a row, rather than a sheet's full-width buttons. */
  isCompact?: boolean;
}

function UndoButton({
  entry,
  completion,
  isCompact,
}: AnswerButtonsProps & { completion: Completion }): ReactNode {
  const { t } = useTranslation();
  const { deleteWithUndo } = useWrites();
  if (!useCanChange(completion)) return null;
  return (
    <Button
      variant={isCompact ? 'plain' : 'neutral'}
      label={t('actions.undo')}
      accessibilityLabel={t('agenda.undoLabel', { name: describeEntry(entry) })}
      onPress={() => void deleteWithUndo([completion], t('agenda.reopened'))}
      isCompact={isCompact}
      isFlexible={!isCompact}
    />
  );
}

/** Skip and Done, or Undo once the entry is answered. */
export function AnswerButtons({ entry, isCompact }: AnswerButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { completeTasks, isBusy } = useCompleteTasks();
  const userId = useStoreSelector((state) => state.account.user.id);
  const ownCompletion = entry.completions.find(({ authorId }) => authorId === userId);
  const completion = ownCompletion ?? entry.completions[0];
  const name = describeEntry(entry);

  if (completion && !isCompact) return <UndoButton entry={entry} completion={completion} />;
  if (completion) {
    const isDone = completion.status === 'done';
    return (
      <>
        {ownCompletion && <UndoButton entry={entry} completion={ownCompletion} isCompact />}
        <View style={styles.mark}>
          <ControlIcon
            name={isDone ? 'checkmark-circle' : 'remove-circle'}
            tone={isDone ? 'brand' : 'neutral'}
            size={30}
          />
        </View>
      </>
    );
  }
  return (
    <>
      <Button
        variant="neutral"
        label={t('agenda.skip')}
        accessibilityLabel={t('agenda.skipLabel', { name })}
        onPress={() => void completeTasks([entry], 'skipped')}
        isCompact={isCompact}
        isFlexible={!isCompact}
      />
      <Button
        label={t('actions.done')}
        accessibilityLabel={t('agenda.doneLabel', { name })}
        onPress={() => void completeTasks([entry], 'done')}
        isDisabled={isBusy}
        isCompact={isCompact}
        isFlexible={!isCompact}
      />
    </>
  );
}

// The mark takes the position of Done, so that a double tap never reaches Undo.
const styles = StyleSheet.create({ mark: { width: 56, alignItems: 'center' } });
