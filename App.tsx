import { useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ToastProvider } from './libs/components';
import { ServicesContext, type Services } from './libs/platform';
import { createAppStore } from './libs/redux';
import { AppearanceProvider } from './src/shell/AppearanceProvider';
import { AppRoot } from './src/shell/AppRoot';

export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createAppStore(services));
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <SafeAreaProvider>
          <AppearanceProvider>
            <ToastProvider>
              <AppRoot />
            </ToastProvider>
          </AppearanceProvider>
        </SafeAreaProvider>
      </Provider>
    </ServicesContext>
  );
}
