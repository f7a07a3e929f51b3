// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { registerApp } from '../src/native/registerApp';
import { createDebugServices } from './debugServices';
import { createDevSettings } from './fakes/devSettings';
import FakeCardSheet from './fakes/FakeCardSheet';
import { FakePaymentGateway } from './fakes/FakePaymentGateway';

const paymentGateway = new FakePaymentGateway(createDevSettings());

function FakeCardSheetHost({ children }) {
  return (
    <>
      {children}
      <FakeCardSheet gateway={paymentGateway} />
    </>
  );
}

AppRegistry.setWrapperComponentProvider(() => FakeCardSheetHost);
registerApp(createDebugServices(paymentGateway));
