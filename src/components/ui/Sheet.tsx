import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSheetPresentation} from '../../hooks/useSheetPresentation';
import {AppText} from './AppText';

// Keeps part of the backdrop tappable above a full-height sheet.
const TOP_MARGIN = 48;

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  headerAction?: ReactNode;
  /** A row of buttons that stays visible while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const {t} = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
    />
  );
}

export function Sheet({
  isOpen,
  onClose,
  title,
  headerAction,
  footer,
  children,
}: SheetProps) {
  const insets = useSafeAreaInsets();
  const {modalRef, handleDismiss} = useSheetPresentation(isOpen, onClose);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      topInset={insets.top + TOP_MARGIN}
      enableOverDrag={false}
      // An accessible container would hide the controls inside it from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={SheetBackdrop}
      backgroundComponent={null}
      handleComponent={null}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        className="flex-1 overflow-hidden rounded-t-card bg-surface">
        <BottomSheetScrollView>
          <View className="gap-3 px-5 pb-4 pt-2.5">
            <View className="h-1 w-10 self-center rounded-full bg-border" />
            <View className="min-h-10 flex-row flex-wrap items-center justify-between gap-2">
              <AppText
                role="heading"
                variant="section"
                tone="heading"
                className="shrink py-1.5">
                {title}
              </AppText>
              {headerAction}
            </View>
            {children}
          </View>
          <View style={{height: footer ? footerHeight : insets.bottom}} />
        </BottomSheetScrollView>
        {footer && (
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            className="absolute bottom-0 left-0 right-0 bg-surface"
            style={{paddingBottom: insets.bottom}}>
            <View className="flex-row flex-wrap gap-2 border-t border-border px-5 py-3">
              {footer}
            </View>
          </View>
        )}
      </View>
    </BottomSheetModal>
  );
}
