import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { SPACING } from '@/constants/tokens';
import type { SheetProps } from '@/lib/features';
import { Sheet } from '../../sheets/Sheet';
import { Column } from '../../ui/Layout';
import { Typography } from '../../ui/Typography';

const QR_CODE_SIZE = 240;

export function InviteQrSheet({ code, link }: SheetProps['inviteQr']): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet icon="qrcode" title={t('sharing.join.code')}>
      <Column align="center">
        <View accessible role="img" aria-label={t('sharing.invite.qrLabel')}>
          <QRCode value={link} size={QR_CODE_SIZE} quietZone={SPACING.lg} />
        </View>
        <Typography variant="display" selectable>
          {code}
        </Typography>
        <Typography color="muted" isCentered>
          {t('sharing.invite.qrHint')}
        </Typography>
      </Column>
    </Sheet>
  );
}
