import { filterKeysByKind, getPosterKey } from '@pawmanac/core/media/keys';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '@/constants/tokens';
import { useOverlays } from '@/hooks/useOverlays';
import { Column, Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';
import { DocumentRow } from './DocumentRow';
import { Thumbnail } from './Thumbnail';
import { VideoTile } from './VideoTile';

interface MediaGridProps {
  mediaKeys: readonly string[];
  documentNames?: Record<string, string> | null;
  size?: number;
}

export function MediaGrid({ mediaKeys, documentNames, size = 64 }: MediaGridProps): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  if (mediaKeys.length === 0) return null;
  const photoKeys = filterKeysByKind(mediaKeys, 'photo');
  return (
    <Column gap={SPACING.xs}>
      <Row gap={SPACING.xs} isWrapping>
        {filterKeysByKind(mediaKeys, 'video').map((key) => {
          const posterKey = getPosterKey(key);
          const poster = mediaKeys.includes(posterKey) ? { key: posterKey } : undefined;
          return <VideoTile key={key} video={{ key }} poster={poster} height={size} />;
        })}
        {photoKeys.map((key, index) => (
          <Touchable
            key={key}
            label={t('photos.open', { number: index + 1 })}
            onPress={() => openSheet('photoViewer', { mediaKeys: photoKeys, initialIndex: index })}
          >
            <Thumbnail attachment={{ key }} size={size} />
          </Touchable>
        ))}
      </Row>
      {filterKeysByKind(mediaKeys, 'document').map((key) => (
        <DocumentRow key={key} attachment={{ key, name: documentNames?.[key] }} />
      ))}
    </Column>
  );
}
