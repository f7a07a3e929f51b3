import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import App from '../App';
import type { Services } from '../services/services';

/** Registers the root component that MainActivity and AppDelegate start. */
export function registerApp(services: Services): void {
  function Root(): ReactElement {
    return <App services={services} />;
  }
  AppRegistry.registerComponent(appName, () => Root);
}
