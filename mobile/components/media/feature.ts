import type { Feature } from '@/lib/features';
import { createLazyComponent } from '@/lib/lazyComponent';

export const mediaFeature: Feature = {
  sheets: { photoViewer: createLazyComponent(async () => (await import('./PhotoViewer')).PhotoViewer) },
};
