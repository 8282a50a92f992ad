import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App';
import { nativeServices } from './src/platform/nativeServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL must be the server's address, such as https://app.example.com");
}

// `Navigation` hides the splash screen once the fonts and the stored session are loaded.
void preventAutoHideAsync();

registerRootComponent(() => createElement(App, { services: nativeServices, apiUrl }));
