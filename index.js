// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { App } from './App';
import { syncNotifications } from './libs/notifications';
import { createNativeServices } from './src/services';

const services = createNativeServices();

// Android runs this file without mounting App when an alert arrives in the background.
services.notifier.setDeliveryHandler(() => syncNotifications(services));

registerRootComponent(() => <App services={services} />);
