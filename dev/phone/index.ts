import 'expo-dev-client';
import { registerRootComponent } from 'expo';
import { createElement, lazy, Suspense } from 'react';
import { createPhoneApp } from './createPhoneApp';

// A native root must be registered synchronously, but the app first needs the dev clock.
const App = lazy(async () => ({ default: await createPhoneApp() }));
registerRootComponent(() => createElement(Suspense, null, createElement(App)));
