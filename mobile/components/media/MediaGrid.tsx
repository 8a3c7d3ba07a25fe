import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '@/constants/tokens';
import { useOverlays } from '@/hooks/useOverlays';
import { Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';
import { Thumbnail } from './Thumbnail';

export function MediaGrid({
  mediaKeys,
  size = 64,
}: {
  mediaKeys: readonly string[];
  size?: number;
}): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  if (mediaKeys.length === 0) return null;
  return (
    <Row gap={SPACING.xs} isWrapping>
      {mediaKeys.map((key, index) => (
        <Touchable
          key={key}
          label={t('photos.open', { number: index + 1 })}
          onPress={() => openSheet('photoViewer', { mediaKeys, initialIndex: index })}
        >
          <Thumbnail attachment={{ key }} size={size} />
        </Touchable>
      ))}
    </Row>
  );
}
