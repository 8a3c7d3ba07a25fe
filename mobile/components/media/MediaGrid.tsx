import { filterKeysByKind, getPosterKey } from '@pawmanac/core/media/keys';
import { memo, type ReactNode } from 'react';
import { SPACING } from '@/constants/tokens';
import { Column, Row } from '../ui/Layout';
import { DocumentRow } from './DocumentRow';
import { PhotoTile } from './PhotoTile';
import { VideoTile } from './VideoTile';

interface MediaGridProps {
  mediaKeys: readonly string[];
  documentNames?: Record<string, string> | null;
  size?: number;
}

export const MediaGrid = memo(function MediaGrid({
  mediaKeys,
  documentNames,
  size = 64,
}: MediaGridProps): ReactNode {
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
        {photoKeys.map((key) => (
          <PhotoTile key={key} mediaKey={key} photoKeys={photoKeys} size={size} />
        ))}
      </Row>
      {filterKeysByKind(mediaKeys, 'document').map((key) => (
        <DocumentRow key={key} attachment={{ key, name: documentNames?.[key] }} />
      ))}
    </Column>
  );
});
