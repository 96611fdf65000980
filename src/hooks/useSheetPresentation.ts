import type {BottomSheetModal} from '@gorhom/bottom-sheet';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {Keyboard} from 'react-native';
import {useHardwareBack} from './useHardwareBack';

/** Drives the imperative `BottomSheetModal` from `isOpen`. */
export function useSheetPresentation(isOpen: boolean, onClose: () => void) {
  const navigation = useNavigation();
  const modalRef = useRef<BottomSheetModal>(null);
  // A modal that is dismissed while it is not presented ignores the next `present` call.
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      isPresentedRef.current = true;
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  // A notification tap can navigate away, and the sheet would cover the new screen.
  useEffect(
    () => (isOpen ? navigation.addListener('blur', onClose) : undefined),
    [isOpen, navigation, onClose],
  );

  useHardwareBack(isOpen, onClose);

  function handleDismiss() {
    isPresentedRef.current = false;
    onClose();
  }

  return {modalRef, handleDismiss};
}
