import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { nativeServices } from './src/platform/nativeServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL must be the server's address, such as https://app.example.com");
}

registerRootComponent(() => createElement(App, { services: nativeServices, apiUrl }));
