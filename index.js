// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { createFirebaseBackend } from './src/api/firebaseBackend';
import { deviceServices } from './src/native/deviceServices';
import { connectToFirebase } from './src/native/firebaseProject';
import { registerApp } from './src/native/registerApp';

registerApp({
  ...deviceServices,
  backend: createFirebaseBackend(connectToFirebase()),
  paymentGateway: null,
  mediaStore: null,
  pushGateway: null,
});
