import type { InitialState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import AppProviders from '../../src/AppProviders';
import RootNavigator from '../../src/navigation/RootNavigator';
import type { StackRoutes, TabRoutes } from '../../src/navigation/routes';
import FakeCardSheet from '../fakes/FakeCardSheet';
import FakeDatePicker from '../fakes/FakeDatePicker';
import FakeMapView from '../fakes/FakeMapView';
import { FakePhone, type FakePhoneOptions } from './FakePhone';

type StackRoute = {
  [Name in keyof StackRoutes]: { name: Name; params?: StackRoutes[Name] };
}[keyof StackRoutes];

export interface FakeAppOptions extends FakePhoneOptions {
  /** Runs before the first render, to enqueue actions, store drafts or change the server. */
  preparePhone?: (phone: FakePhone) => unknown;
  tab?: keyof TabRoutes;
  tabParams?: TabRoutes[keyof TabRoutes];
  /** Screens pushed over the tabs, bottom first. */
  routes?: StackRoute[];
  /** Rendered over the screen, inside the app's providers: an open sheet or dialog. */
  overlay?: ReactNode;
  /** Rendered in place of the navigator. */
  content?: ReactNode;
}

export async function startAppPhone(options: FakeAppOptions): Promise<FakePhone> {
  const phone = await FakePhone.startPhone({
    ...options,
    overrideServices: defaults => ({
      MapView: FakeMapView,
      DatePicker: FakeDatePicker,
      ...options.overrideServices?.(defaults),
    }),
  });
  await options.preparePhone?.(phone);
  return phone;
}

interface FakeAppProps {
  phone: FakePhone;
  options: Pick<FakeAppOptions, 'tab' | 'tabParams' | 'routes' | 'overlay' | 'content'>;
}

/** The whole app on a FakePhone, opened at the screen that `options` names. */
export default function FakeApp({ phone, options }: FakeAppProps): ReactElement {
  const { tab = 'Today', tabParams, routes = [], overlay, content = <RootNavigator /> } = options;
  const navigationState: InitialState = {
    routes: [{ name: 'Tabs', state: { routes: [{ name: tab, params: tabParams }] } }, ...routes],
  };
  return (
    <AppProviders
      services={phone.services}
      sessionManager={phone.sessionManager}
      initialNavigationState={navigationState}
    >
      {content}
      {overlay}
      <FakeCardSheet gateway={phone.paymentGateway} />
    </AppProviders>
  );
}
