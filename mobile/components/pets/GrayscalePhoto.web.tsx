import type { ReactNode } from 'react';

const PHOTO_STYLE = { width: '100%', height: '100%', objectFit: 'cover', filter: 'grayscale(1)' } as const;

export function GrayscalePhoto({ uri }: { uri: string }): ReactNode {
  return <img src={uri} alt="" draggable={false} style={PHOTO_STYLE} />;
}
