import '@expo/metro-runtime';
import { App } from '@trail-camera/mobile/src/App';
import { Toaster } from 'burnt/web';
import { registerRootComponent } from 'expo';
import { type ReactNode, Suspense, use } from 'react';
import { openPreviewServices } from './previewServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL || window.location.origin;
const servicesPromise = openPreviewServices();

function PreviewApp(): ReactNode {
  return <App services={use(servicesPromise)} apiUrl={apiUrl} />;
}

registerRootComponent(() => (
  <Suspense>
    <PreviewApp />
    <Toaster position="top-center" theme="system" />
  </Suspense>
));
