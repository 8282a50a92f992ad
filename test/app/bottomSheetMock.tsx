import { Portal, PortalProvider } from '@gorhom/portal';
import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';

// The library's own mock shows a sheet's content even while it is closed.
export function BottomSheetModal({ ref, children }: { ref: Ref<unknown>; children: ReactNode }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented ? <Portal>{children}</Portal> : null;
}

export const BottomSheetModalProvider = PortalProvider;
export { View as BottomSheetView } from 'react-native';
