import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';

import { Stack } from './Stack';

const SheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <Stack isFlexible collapsable={false} aria-hidden={openSheetCount > 0}>
          {children}
        </Stack>
      </BottomSheetModalProvider>
    </SheetCountContext>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useRegisterOpenSheet(): void {
  const setOpenSheetCount = useContext(SheetCountContext);
  useEffect(() => {
    setOpenSheetCount?.((count) => count + 1);
    return () => setOpenSheetCount?.((count) => count - 1);
  }, [setOpenSheetCount]);
}
