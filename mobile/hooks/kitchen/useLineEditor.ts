import type { Entity } from '@pawmanac/core/entities/entity';
import { assignLineOrdinals, type RecipeLine } from '@pawmanac/core/kitchen/recipes';
import { diffFields } from '@pawmanac/core/sync/writes';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../useOverlays';
import { useWrites } from '../useWrites';

export interface LineActions {
  setLineGrams: (index: number, grams: number) => void;
  removeLine: (index: number, name: string) => void;
}

/**
 * Saves each edit at once and shows it without waiting for the disk. `actions` keeps its identity,
 * so that an edit re-renders one row.
 */
export function useLineEditor(recipe: Entity<'recipe'>): {
  lines: readonly RecipeLine[];
  actions: LineActions;
} {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { trySaveWrites } = useWrites();
  const [unsavedLines, setUnsavedLines] = useState<RecipeLine[]>();
  const lines = unsavedLines ?? recipe.lines;
  const latestLines = useRef(lines);
  useEffect(() => {
    latestLines.current = lines;
  }, [lines]);

  const { space, id } = recipe;
  const actions = useMemo<LineActions>(() => {
    async function saveLines(nextLines: RecipeLine[]): Promise<void> {
      const set = diffFields('recipe', { lines: latestLines.current }, { lines: nextLines });
      latestLines.current = nextLines;
      setUnsavedLines(nextLines);
      await trySaveWrites([{ type: 'recipe', space, row: id, set }]);
      setUnsavedLines((current) => (current === nextLines ? undefined : current));
    }

    function insertLine(index: number, line: RecipeLine): void {
      void saveLines([...latestLines.current.slice(0, index), line, ...latestLines.current.slice(index)]);
    }

    return {
      setLineGrams(index, grams) {
        void saveLines(
          latestLines.current.map((line, lineIndex) => (lineIndex === index ? { ...line, grams } : line)),
        );
      },
      removeLine(index, name) {
        const currentLines = assignLineOrdinals(latestLines.current);
        const removedLine = currentLines[index];
        if (!removedLine) return;
        void saveLines(currentLines.filter((line) => line !== removedLine));
        showToast({
          message: t('kitchen.recipes.lineRemoved', { name }),
          action: { label: t('actions.undo'), onPress: () => insertLine(index, removedLine) },
        });
      },
    };
  }, [space, id, showToast, t, trySaveWrites]);

  return { lines, actions };
}
