import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { createServiceContext } from '../../utils/createServiceContext';
import { Sheets } from './Sheets';
import { Toasts } from './Toasts';

const [SheetsProvider, useSheets] = createServiceContext<Sheets>('A sheet');
const [ToastsProvider, useToast] = createServiceContext<Toasts>('A toast');

export { useSheets, useToast };

export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const [sheets] = useState(() => new Sheets());
  const [toasts] = useState(() => new Toasts());
  return (
    <SheetsProvider value={sheets}>
      <ToastsProvider value={toasts}>{children}</ToastsProvider>
    </SheetsProvider>
  );
}
