import type { Feature } from '@/lib/features';
import { deferComponent } from '../deferComponent';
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
      component: deferComponent('ImportView'),
    },
  },
  sheets: {
    importChoice: deferComponent('ImportChoiceSheet'),
    exportLists: deferComponent('ExportSheet'),
  },
  slots: {
    profileSections: [
      {
        order: 30,
        component: deferComponent('SpreadsheetsSection'),
      },
    ],
  },
};
