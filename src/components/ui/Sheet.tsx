import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { BackHandler, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useRegisterSheet } from '@/components/ui/SheetProvider';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

interface SheetProps {
  isOpen: boolean;
  /** Called for the close button, the scrim, a downward swipe and Android's back button. */
  onClose: () => void;
  title: string;
  /** Omits the title row, for content that shows the title itself. */
  isHeaderHidden?: boolean;
  children: ReactNode;
}

/**
 * `children` render in SheetProvider's portal, outside the screen's navigation context, so they
 * receive navigation as callbacks.
 */
export function Sheet({ isOpen, ...props }: SheetProps): ReactElement | null {
  return isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  onClose,
  title,
  isHeaderHidden = false,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const registerSheet = useRegisterSheet();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => registerSheet(), [registerSheet]);

  useEffect(() => {
    const modal = modalRef.current;
    modal?.present();
    // The library leaves a modal on the screen if it unmounts before its first animation starts.
    return () => modal?.dismiss();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  function handleDismiss(): void {
    // An unmounted modal still slides out and reports its dismissal, by when the caller may have
    // opened another sheet.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top + 8}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={Scrim}
      backgroundComponent={Background}
      handleComponent={Handle}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[tw`gap-3 px-5 pt-1`, { paddingBottom: Math.max(insets.bottom, 16) }]}
        >
          {!isHeaderHidden && (
            <View style={tw`flex-row items-center gap-3`}>
              <AppText
                role="heading"
                variant="title1"
                maxFontSizeMultiplier={1.4}
                style={tw`flex-1 text-[24px] leading-8`}
              >
                {title}
              </AppText>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

// The library's default scrim, background and handle have untranslated accessibility labels.

function Scrim({ style, ...props }: BottomSheetBackdropProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={t('common.close')}
      style={[style, tw`bg-scrim`]}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  const { tw } = useTheme();
  return <View style={[style, tw`pointer-events-none rounded-t-sheet bg-surface`]} />;
}

function Handle(): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`items-center py-2.5`}>
      <View style={tw`h-[5px] w-10 rounded-full bg-border`} />
    </View>
  );
}
