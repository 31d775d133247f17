import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { useTheme } from '@/lib/theme';

type RegisterSheet = () => () => void;

const RegisterSheetContext = createContext<RegisterSheet | null>(null);
const IsSheetOpenContext = createContext(false);

/** Hosts the sheets, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <BottomSheetModalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={tw`flex-1`}>
          <IsSheetOpenContext value={openSheetCount > 0}>{children}</IsSheetOpenContext>
        </View>
      </BottomSheetModalProvider>
    </RegisterSheetContext>
  );
}

/** Returns a function that counts a sheet as open and returns the function that undoes it. */
export function useRegisterSheet(): RegisterSheet {
  const registerSheet = useContext(RegisterSheetContext);
  if (!registerSheet) throw new Error('Sheet must be rendered inside SheetProvider');
  return registerSheet;
}

export function useIsSheetOpen(): boolean {
  return useContext(IsSheetOpenContext);
}
