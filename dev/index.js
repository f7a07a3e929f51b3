// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { registerApp } from '../src/native/registerApp';
import { createDebugServices } from './debugServices';

registerApp(createDebugServices());
