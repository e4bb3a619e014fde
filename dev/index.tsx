import '@expo/metro-runtime';
import { createRoot } from 'react-dom/client';
import { View } from 'react-native';
import { App } from '../App';
import { SETTINGS_KEY } from '../libs/database';
import { PhoneFrame } from './browser/PhoneFrame';
import {
  createPreviewServices,
  type PreviewServices,
} from './browser/preview-services';
import type { PlaceName } from './fakes/phone-state';
import { seedActivity, seedFirstRun } from './fakes/sample-data';

declare global {
  interface Window {
    /** Lets the control panel and browser tests drive the fakes. */
    previewServices: PreviewServices;
  }
}

const parameters = new URLSearchParams(window.location.search);
const root = createRoot(document.getElementById('root') as HTMLElement);

/** Applies the `city`, `settings` and `activity` parameters, unless data is already stored. */
async function seedData(services: PreviewServices): Promise<void> {
  if (localStorage.getItem(SETTINGS_KEY) !== null) {
    return;
  }
  const settings = JSON.parse(parameters.get('settings') ?? '{}');
  const city = parameters.get('city') as PlaceName | null;
  if (city) {
    await seedFirstRun(services, city, settings);
  }
  if (city && parameters.has('activity')) {
    await seedActivity(services);
  }
}

async function startApp(): Promise<void> {
  const services = await createPreviewServices(parameters);
  await seedData(services);
  window.previewServices = services;
  window.parent.postMessage('app started', window.location.origin);
  performance.mark('app-render');
  root.render(
    <View id="app" style={{ flex: 1 }}>
      <App services={services} />
    </View>,
  );
}

if (parameters.get('frame') === 'off') {
  startApp();
} else {
  root.render(<PhoneFrame />);
}
