import { BackHandler, TextInput } from 'react-native';
import './browser.css';

// BottomSheetTextInput calls this React Native function, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

// A browser has no hardware Back button, and react-native-web logs an error for each listener.
Object.assign(BackHandler, { addEventListener: () => ({ remove() {} }) });
