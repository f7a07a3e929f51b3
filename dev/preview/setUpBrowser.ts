import { TextInput } from 'react-native';
import './browser.css';

// BottomSheetTextInput calls this React Native function, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
