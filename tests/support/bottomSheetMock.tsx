import {
  createContext,
  useContext,
  useId,
  useImperativeHandle,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type Ref,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';

// The library's own mock renders a modal in place. This one renders it beside the provider's
// children, as the library does, so that tests see which contexts and elements a sheet can reach.

export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from 'react-native';

type Contents = Record<string, ReactNode>;

const SetContentsContext = createContext<Dispatch<SetStateAction<Contents>> | null>(null);

export function BottomSheetModalProvider({ children }: { children: ReactNode }): ReactElement {
  const [contents, setContents] = useState<Contents>({});
  return (
    <SetContentsContext value={setContents}>
      {children}
      {Object.entries(contents).map(([id, content]) => (
        <View key={id}>{content}</View>
      ))}
    </SetContentsContext>
  );
}

interface BottomSheetModalProps {
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  children: ReactNode;
}

export function BottomSheetModal({ ref, children }: BottomSheetModalProps): null {
  const id = useId();
  const setContents = useContext(SetContentsContext);
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));

  useLayoutEffect(() => {
    setContents?.((contents) => ({ ...contents, [id]: isPresented && children }));
    return () => setContents?.((contents) => ({ ...contents, [id]: null }));
  }, [children, id, isPresented, setContents]);

  return null;
}
