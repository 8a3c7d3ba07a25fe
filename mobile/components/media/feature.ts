import type { Attachment } from '@pawmanac/core/media/keys';
import type { Feature } from '@/lib/features';
import { createLazyComponent } from '@/lib/lazyComponent';

declare module '@/lib/features' {
  interface SheetProps {
    videoViewer: { video: Attachment; poster?: Attachment };
  }
}

export const mediaFeature: Feature = {
  sheets: {
    photoViewer: createLazyComponent(async () => (await import('./PhotoViewer')).PhotoViewer),
    videoViewer: createLazyComponent(async () => (await import('./VideoViewer')).VideoViewer),
  },
};
