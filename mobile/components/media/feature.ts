import type { Attachment } from '@pawmanac/core/media/keys';
import type { Feature } from '@/lib/features';
import { deferComponent } from '../deferComponent';

declare module '@/lib/features' {
  interface SheetProps {
    videoViewer: { video: Attachment; poster?: Attachment };
  }
}

export const mediaFeature: Feature = {
  sheets: {
    photoViewer: deferComponent('PhotoViewer'),
    videoViewer: deferComponent('VideoViewer'),
  },
};
