import '@expo/metro-runtime';
import { App } from '@trail-camera/mobile/src/App';
import { fontFamilies, radius } from '@trail-camera/mobile/src/ui/theme';
import { Toaster } from 'burnt/web';
import { registerRootComponent } from 'expo';
import { type ReactNode, Suspense, use } from 'react';
import { openPreviewServices } from './previewServices';

const TOAST_STYLE = { fontFamily: fontFamilies.medium, fontSize: 14, borderRadius: radius.sheet };

const apiUrl = process.env.EXPO_PUBLIC_API_URL || window.location.origin;
const servicesPromise = openPreviewServices();

function PreviewApp(): ReactNode {
  return <App services={use(servicesPromise)} apiUrl={apiUrl} />;
}

registerRootComponent(() => (
  <Suspense>
    <PreviewApp />
    <Toaster position="top-center" theme="system" toastOptions={{ style: TOAST_STYLE }} />
  </Suspense>
));
