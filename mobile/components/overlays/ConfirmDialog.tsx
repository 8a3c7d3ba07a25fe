import type { ReactNode } from 'react';
import type { ConfirmRequest } from '@/hooks/useOverlays';
import { Dialog } from '../ui/Dialog';
import { IconBadge } from '../ui/IconBadge';
import { Typography } from '../ui/Typography';
import { ModalLayer } from './Layers';

export interface ConfirmDialogProps extends ConfirmRequest {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({ icon, title, message, ...dialogProps }: ConfirmDialogProps): ReactNode {
  return (
    <ModalLayer label={title} onRequestClose={() => dialogProps.onAnswer(false)}>
      <Dialog {...dialogProps}>
        <IconBadge icon={icon} tone={dialogProps.isDestructive ? 'danger' : 'brand'} size={64} isRound />
        <Typography role="heading" variant="heading" isCentered>
          {title}
        </Typography>
        <Typography color="muted" isCentered>
          {message}
        </Typography>
      </Dialog>
    </ModalLayer>
  );
}
