import type { Entity } from '@pawmanac/core/entities/entity';
import type { RecipeLine } from '@pawmanac/core/kitchen/recipes';
import { buildEdit } from '@pawmanac/core/sync/writes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCloseSheet } from '@/hooks/useOverlays';
import { useUndoToast } from '@/hooks/useUndoToast';
import { useWrites } from '@/hooks/useWrites';
import { Field } from '../../sheets/Field';
import { Sheet, type SheetFrameProps } from '../../sheets/Sheet';
import { Button } from '../../ui/Button';
import { Input } from '../../ui/Input';

interface ResizeSheetProps extends Omit<SheetFrameProps, 'footer'> {
  recipe: Entity<'recipe'>;
  /** The amounts to save; the button is disabled until both are valid. */
  lines: readonly RecipeLine[] | undefined;
  servings: number | undefined;
}

/** The frame of a sheet that previews new amounts for a recipe and saves them with Undo. */
export function ResizeSheet({ recipe, lines, servings, ...frameProps }: ResizeSheetProps): ReactNode {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { trySaveWrites } = useWrites();
  const showUndoToast = useUndoToast();

  async function saveAmounts(): Promise<void> {
    if (!lines || !servings) return;
    const changes = {
      servings,
      lines: lines.map(({ ingredientId, ordinal, grams }) => ({ ingredientId, ordinal, grams })),
    };
    if (!(await trySaveWrites([buildEdit(recipe, changes)]))) return;
    closeSheet();
    showUndoToast(t('kitchen.recipes.scaled'), [
      buildEdit({ ...recipe, ...changes }, { servings: recipe.servings, lines: recipe.lines }),
    ]);
  }

  return (
    <Sheet
      {...frameProps}
      footer={
        <Button
          label={t('kitchen.recipes.useAmounts')}
          isDisabled={!lines || !servings}
          onPress={() => void saveAmounts()}
        />
      }
    />
  );
}

interface ServingsInputProps {
  label: string;
  hint?: string;
  text: string;
  error: string | undefined;
  onChange: (text: string) => void;
}

export function ServingsInput({ label, hint, text, error, onChange }: ServingsInputProps): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        label={label}
        inputMode="numeric"
        selectTextOnFocus
        value={text}
        onChangeText={onChange}
        hasError={Boolean(error)}
      />
    </Field>
  );
}
