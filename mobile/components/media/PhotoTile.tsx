import { useDeferredValue, type ReactNode } from 'react';
import { Touchable } from '../ui/Touchable';
import { Thumbnail, ThumbnailFrame } from './Thumbnail';

interface PhotoTileProps {
  mediaKey: string;
  label: string;
  size: number;
  onPress: () => void;
}

/** A photo never loads within its first frame, so that frame renders only an empty tile. */
export function PhotoTile({ mediaKey, label, size, onPress }: PhotoTileProps): ReactNode {
  const isDeferredRender = useDeferredValue(true, false);
  if (!isDeferredRender) return <ThumbnailFrame size={size} />;
  return (
    <Touchable label={label} onPress={onPress}>
      <Thumbnail attachment={{ key: mediaKey }} size={size} />
    </Touchable>
  );
}
