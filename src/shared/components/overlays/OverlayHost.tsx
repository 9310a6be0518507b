import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSheets } from './OverlayProvider';
import { SheetModal } from './SheetModal';
import { SheetPanel } from './SheetPanel';
import type { Sheet } from './Sheets';
import { Toast } from './Toast';
import { useCurrentToast } from './useCurrentToast';

/**
 * Draws the sheet, the toast and a banner. Render it once, after the navigator and inside every
 * provider that a sheet's content may use.
 */
export function OverlayHost({ banner }: { banner?: ReactNode }): ReactElement {
  const sheets = useSheets();
  const toast = useCurrentToast();
  const insets = useSafeAreaInsets();
  const [sheet, setSheet] = useState<Sheet | null>(null);
  const [isSheetAtRest, setIsSheetAtRest] = useState(false);

  useEffect(
    () =>
      sheets.attach((next) => {
        // The field that had the keyboard is about to be covered or to go.
        if (next) Keyboard.dismiss();
        setSheet(next);
      }),
    [sheets],
  );

  // A modal covers everything outside it, so these move into it while it stands still.
  const notices = (
    <View
      pointerEvents="box-none"
      className="absolute gap-2 px-3 pt-1.5"
      style={{ top: insets.top, left: insets.left, right: insets.right }}
    >
      {banner}
      {toast && <Toast {...toast} />}
    </View>
  );

  function dismiss(): void {
    void sheets.close();
  }

  return (
    <>
      {!isSheetAtRest && notices}
      <SheetModal
        isVisible={sheet !== null && !sheet.isClosing}
        onDismiss={dismiss}
        onAppear={() => sheets.markOnScreen()}
        onRestChange={setIsSheetAtRest}
        onHidden={() => sheets.markHidden()}
      >
        {sheet && <SheetPanel key={sheet.id} sheet={sheet} onDismiss={dismiss} />}
        {isSheetAtRest && notices}
      </SheetModal>
    </>
  );
}
