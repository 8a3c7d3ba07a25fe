import { filterKeysByKind, getPosterKey } from '@pawmanac/core/media/keys';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/tokens';
import { PlainView } from '../plain/PlainView';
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
    <PlainView style={styles.grid}>
      <PlainView style={styles.tiles}>
        {filterKeysByKind(mediaKeys, 'video').map((key) => {
          const posterKey = getPosterKey(key);
          const poster = mediaKeys.includes(posterKey) ? { key: posterKey } : undefined;
          return <VideoTile key={key} video={{ key }} poster={poster} height={size} />;
        })}
        {photoKeys.map((key) => (
          <PhotoTile key={key} mediaKey={key} photoKeys={photoKeys} size={size} />
        ))}
      </PlainView>
      {filterKeysByKind(mediaKeys, 'document').map((key) => (
        <DocumentRow key={key} attachment={{ key, name: documentNames?.[key] }} />
      ))}
    </PlainView>
  );
});

const styles = StyleSheet.create({
  grid: { gap: SPACING.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
