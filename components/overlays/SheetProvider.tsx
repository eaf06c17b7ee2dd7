import { createContext, type ReactElement, type ReactNode, useContext, useState } from 'react';

type SheetSetter = (sheet: ReactElement | null) => void;

const SheetContext = createContext<SheetSetter | null>(null);

/** Renders a sheet outside the screens, so that it stays open when rotation remounts its link. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [sheet, setSheet] = useState<ReactElement | null>(null);
  return (
    <SheetContext value={setSheet}>
      {children}
      {sheet}
    </SheetContext>
  );
}

/** Returns a function that opens `sheet`, or closes the open one when `sheet` is null. */
export function useSheetSetter(): SheetSetter {
  const setSheet = useContext(SheetContext);
  if (!setSheet) throw new Error('useSheetSetter was called outside SheetProvider');
  return setSheet;
}
