import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { createServices, ServicesContext } from './api/services';
import type { Device } from './device/device';
import { initializeTranslations } from './i18n/translations';
import { routeContext } from './route-context';

/** Registers the app. The entry point decides what `device` is made of. */
export function start(device: Device): void {
  initializeTranslations();
  const services = createServices(device);

  function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    );
  }
  registerRootComponent(App);
}
