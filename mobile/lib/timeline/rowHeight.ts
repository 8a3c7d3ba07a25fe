import { ROW_GAP, SPACING, TEXT_VARIANTS } from '@/constants/tokens';
import type { TimelineItem } from './timelineItems';

const { strong, body, label, caption } = TEXT_VARIANTS;
const DAY_HEADING_HEIGHT = ROW_GAP + strong.lineHeight + SPACING.xs;
/** A card's margin, padding and title. */
const CARD_HEIGHT = 2 * (SPACING.xs + SPACING.sm) + strong.lineHeight;
/** That of a document's row, which is lower than a photo. */
const MEDIA_HEIGHT = 56;

/** A lower bound for the height of `item`'s row: no text wraps, and no author is named. */
export function getMinRowHeight({ entry, isFirstOfDay }: TimelineItem, showsPetName: boolean): number {
  let height = CARD_HEIGHT;
  if (isFirstOfDay) height += DAY_HEADING_HEIGHT;
  if (showsPetName) height += caption.lineHeight;
  if (entry.type !== 'record') return height + label.lineHeight;
  if (entry.value !== null) height += strong.lineHeight;
  if (entry.text) height += body.lineHeight;
  if (entry.mediaKeys.length > 0) height += MEDIA_HEIGHT;
  return height;
}
