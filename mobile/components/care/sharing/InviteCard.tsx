import { INVITE_LINK_PATH } from '@pawmanac/core/care/inviteCode';
import type { Entity } from '@pawmanac/core/entities/entity';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RADIUS, ROW_GAP, SPACING } from '@/constants/tokens';
import { useInvites } from '@/hooks/care/useInvites';
import { useOverlays } from '@/hooks/useOverlays';
import { useSession } from '@/hooks/useSession';
import { createStyles } from '@/hooks/useTheme';
import { formatInstant } from '@/lib/format';
import type { Invite } from '@/services/api/sharing';
import { canShareText, shareText } from '@/services/shareText/shareText';
import { Button } from '../../ui/Button';
import { HeroCard } from '../../ui/HeroCard';
import { Column, Row } from '../../ui/Layout';
import { RoundButton } from '../../ui/RoundButton';
import { Typography } from '../../ui/Typography';

interface InviteTileProps {
  invite: Invite;
  petName: string;
  onRevoke: () => void;
}

function InviteTile({ invite: { code, expiresAt }, petName, onRevoke }: InviteTileProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { openSheet, showToast } = useOverlays();
  const link = useSession().api.getUri({ url: INVITE_LINK_PATH, params: { code } });

  async function copyCode(): Promise<void> {
    const isCopied = await setStringAsync(code);
    showToast({
      message: t(isCopied ? 'sharing.invite.copied' : 'sharing.invite.failed'),
      isError: !isCopied,
    });
  }

  function shareCode(): void {
    shareText(t('sharing.invite.shareMessage', { pet: petName, code, link })).catch(() =>
      showToast({ message: t('sharing.invite.failed'), isError: true }),
    );
  }

  return (
    <Column gap={SPACING.sm} style={styles.tile}>
      <Column gap={0}>
        <Typography testID="invite-code" variant="display" color="onHero" selectable style={styles.code}>
          {code}
        </Typography>
        <Typography variant="caption" color="onHero">
          {t('sharing.invite.validUntil', { time: formatInstant(expiresAt, 'dateTime') })}
        </Typography>
      </Column>
      <Row>
        <RoundButton
          variant="hero"
          icon="copy-outline"
          label={t('sharing.invite.copy')}
          onPress={() => void copyCode()}
        />
        {canShareText() && (
          <RoundButton
            variant="hero"
            icon="share-outline"
            label={t('sharing.invite.share')}
            onPress={shareCode}
          />
        )}
        <RoundButton
          variant="hero"
          icon="qr-code-outline"
          label={t('sharing.invite.showQr')}
          onPress={() => openSheet('inviteQr', { code, link })}
        />
        <Column isFlexible />
        <RoundButton
          variant="hero"
          icon="trash-outline"
          label={t('sharing.invite.revoke')}
          onPress={onRevoke}
        />
      </Row>
    </Column>
  );
}

export function InviteCard({ pet }: { pet: Entity<'pet'> }): ReactNode {
  const { t } = useTranslation();
  const { invites, isBusy, isOffline, addInvite, deleteInvite } = useInvites(pet.id);
  return (
    <HeroCard>
      <Column gap={SPACING.xs}>
        <Typography role="heading" variant="title" color="onHero">
          {t('sharing.invite.title')}
        </Typography>
        <Typography color="onHero">
          {t(isOffline ? 'sharing.invite.offline' : 'sharing.invite.message')}
        </Typography>
      </Column>
      {invites.map((invite) => (
        <InviteTile
          key={invite.code}
          invite={invite}
          petName={pet.name}
          onRevoke={() => deleteInvite(invite.code)}
        />
      ))}
      <Button
        variant="secondary"
        icon="person-add-outline"
        label={t('sharing.invite.create')}
        onPress={addInvite}
        isBusy={isBusy}
      />
    </HeroCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: { padding: ROW_GAP, borderRadius: RADIUS.row, backgroundColor: colors.heroTile },
  code: { letterSpacing: 3 },
}));
