import type { Attachment } from '@pawmanac/core/media/keys';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { RADIUS, SPACING } from '@/constants/tokens';
import { useOpenDocument } from '@/hooks/media/useOpenDocument';
import { createStyles, useTheme } from '@/hooks/useTheme';
import { IconBadge } from '../ui/IconBadge';
import { Row } from '../ui/Layout';
import { RoundButton } from '../ui/RoundButton';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { UploadMark } from './UploadMark';

export function DocumentRow({
  attachment,
  onRemove,
}: {
  attachment: Attachment;
  onRemove?: () => void;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { title, isOpening, openDocument } = useOpenDocument(attachment);
  return (
    <Row gap={0} style={styles.row}>
      <Touchable
        label={t('documents.open', { title })}
        disabled={isOpening}
        onPress={() => void openDocument()}
        style={styles.content}
      >
        <View style={styles.badge}>
          <IconBadge icon="file-pdf-box" tone="danger" />
          <UploadMark mediaKey={attachment.key} />
        </View>
        <Typography variant="label" numberOfLines={2} style={styles.title}>
          {title}
        </Typography>
        {isOpening && <ActivityIndicator aria-hidden color={colors.accent} />}
      </Touchable>
      {onRemove && (
        <RoundButton
          variant="plain"
          icon="close"
          label={t('documents.remove', { title })}
          onPress={onRemove}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { borderRadius: RADIUS.lg, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.input },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingRight: SPACING.sm },
  badge: { padding: SPACING.xs },
  title: { flex: 1 },
}));
