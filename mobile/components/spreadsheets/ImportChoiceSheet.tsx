import type { ReactNode } from 'react';
import { useCloseSheet } from '@/hooks/useOverlays';
import type { SheetProps } from '@/lib/features';
import { Sheet } from '../sheets/Sheet';
import { Chip, ChipGroup } from '../ui/Chip';

export function ImportChoiceSheet({
  title,
  options,
  selected,
  onSelect,
}: SheetProps['importChoice']): ReactNode {
  const closeSheet = useCloseSheet();

  function selectValue(value: string): void {
    onSelect(value);
    closeSheet();
  }

  return (
    <Sheet icon="table-arrow-left" title={title}>
      <ChipGroup role="radiogroup" label={title}>
        {options.map((option) => (
          <Chip
            key={option.value}
            {...option}
            role="radio"
            isSelected={option.value === selected}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
