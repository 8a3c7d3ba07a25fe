import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RADIUS, SPACING } from '@/constants/tokens';
import { useStoreSelector } from '@/hooks/useSession';
import { createStyles } from '@/hooks/useTheme';
import { ControlIcon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';

function PendingUploadMark({ mediaKey }: { mediaKey: string }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const percent = useStoreSelector(({ sync: { activeUpload } }) =>
    activeUpload?.key === mediaKey ? Math.round(activeUpload.fraction * 100) : undefined,
  );
  return (
    <Row role="img" aria-label={t('photos.pending')} style={styles.mark}>
      {percent === undefined ? (
        <ControlIcon name="cloud-upload" color="onHero" size={14} />
      ) : (
        <Typography variant="small" color="onHero">
          {t('video.percent', { percent })}
        </Typography>
      )}
    </Row>
  );
}

/** Shown over the bottom-right corner of its parent until the server has the file. */
export function UploadMark({ mediaKey }: { mediaKey: string }): ReactNode {
  const isPending = useStoreSelector(({ queue }) =>
    queue.uploads.some(({ key, isUploaded }) => key === mediaKey && !isUploaded),
  );
  return isPending ? <PendingUploadMark mediaKey={mediaKey} /> : null;
}

const useStyles = createStyles(({ colors }) => ({
  mark: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.scrim,
  },
}));
