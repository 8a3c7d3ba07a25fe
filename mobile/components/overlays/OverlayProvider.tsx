import {
  createElement,
  useCallback,
  useMemo,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';
import { useFeatures } from '@/hooks/useFeatures';
import { CloseSheetContext, OverlaysContext, type Overlays, type Toast } from '@/hooks/useOverlays';
import type { Feature, SheetProps } from '@/lib/features';
import { waitForFrame } from '@/lib/frames';
import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';
import { Coverable, IsCoveredContext } from './Coverable';
import { TopLayer } from './Layers';
import { ToastCard } from './ToastCard';

interface OpenSheet {
  name: keyof SheetProps;
  element: ReactElement;
  close: () => void;
}

function getSheetComponent<Name extends keyof SheetProps>(
  features: readonly Feature[],
  name: Name,
): ComponentType<SheetProps[Name]> {
  for (const { sheets } of features) {
    const component = sheets?.[name];
    if (component) return component;
  }
  throw new Error(`no feature registers the sheet ${name}`);
}

/** Hosts the sheet stack, the confirmation dialog and the toast above `children`. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const features = useFeatures();
  const [sheets, setSheets] = useState<OpenSheet[]>([]);
  const [confirmation, setConfirmation] = useState<ConfirmDialogProps>();
  const [toast, setToast] = useState<Toast>();
  const dismissToast = useCallback(() => setToast(undefined), []);

  const overlays = useMemo<Overlays>(
    () => ({
      openSheet(name, props) {
        // A covered field would keep the focus and go on receiving keystrokes.
        Keyboard.dismiss();
        const element = createElement(getSheetComponent(features, name), props);
        const close = (): void => setSheets((open) => open.filter((sheet) => sheet.element !== element));
        // A double tap opens one sheet.
        setSheets((open) =>
          open.some((sheet) => sheet.name === name) ? open : [...open, { name, element, close }],
        );
      },
      closeAllSheets: () => setSheets([]),
      // The change that a toast confirms is drawn first.
      showToast: (nextToast) => void waitForFrame().then(() => setToast(nextToast)),
      requestConfirmation: (request) =>
        new Promise((resolve) => {
          Keyboard.dismiss();
          setConfirmation({
            ...request,
            onAnswer(isConfirmed) {
              setConfirmation(undefined);
              resolve(isConfirmed);
            },
          });
        }),
    }),
    [features],
  );

  return (
    <OverlaysContext value={overlays}>
      <Coverable isCovered={sheets.length > 0 || Boolean(confirmation)}>{children}</Coverable>
      {sheets.map((sheet) => {
        const isCovered = sheet !== sheets.at(-1) || Boolean(confirmation);
        return (
          <CloseSheetContext key={sheet.name} value={sheet.close}>
            <IsCoveredContext value={isCovered}>
              <Coverable isCovered={isCovered}>{sheet.element}</Coverable>
            </IsCoveredContext>
          </CloseSheetContext>
        );
      })}
      {confirmation && <ConfirmDialog {...confirmation} />}
      {toast && (
        <TopLayer>
          <ToastCard toast={toast} onDismiss={dismissToast} />
        </TopLayer>
      )}
    </OverlaysContext>
  );
}
