import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { type RefObject, use, useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

type SheetPresentation = {
  modalRef: RefObject<BottomSheetModal | null>;
  handleDismiss: () => void;
};

/** Keeps the library's imperative modal in agreement with `isOpen`, and calls `onClose` when the user leaves it. */
export function useSheetPresentation(isOpen: boolean, onClose: () => void): SheetPresentation {
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) {
      return;
    }
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) {
      modalRef.current?.present();
    } else {
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  const close = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    if (isOpen && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => close());
      return () => subscription.remove();
    }
  }, [isOpen]);

  // A sheet is drawn above the navigator, so it would cover the screen that a link or a push opens.
  const navigation = use(NavigationContext);
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', () => close()) : undefined),
    [isOpen, navigation],
  );

  // Only a dismissal by drag or backdrop is reported; the owner already knows of its own.
  function handleDismiss(): void {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return { modalRef, handleDismiss };
}
