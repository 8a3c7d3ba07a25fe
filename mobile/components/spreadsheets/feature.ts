import type { Feature } from '@/lib/features';
import { createLazyComponent } from '@/lib/lazyComponent';
import type { Option } from '../ui/Chip';

declare module '@/lib/features' {
  interface ScreenParams {
    Import: undefined;
  }
  interface SheetProps {
    importChoice: {
      title: string;
      options: readonly Option<string>[];
      selected: string | undefined;
      onSelect: (value: string) => void;
    };
    exportLists: object;
  }
}

export const spreadsheetsFeature: Feature = {
  screens: {
    Import: {
      path: 'import',
      component: createLazyComponent(async () => (await import('./ImportView')).ImportView),
    },
  },
  sheets: {
    importChoice: createLazyComponent(async () => (await import('./ImportChoiceSheet')).ImportChoiceSheet),
    exportLists: createLazyComponent(async () => (await import('./ExportSheet')).ExportSheet),
  },
  slots: {
    profileSections: [
      {
        order: 30,
        component: createLazyComponent(
          async () => (await import('./SpreadsheetsSection')).SpreadsheetsSection,
        ),
      },
    ],
  },
};
