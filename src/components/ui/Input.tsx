import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, type ComponentType, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme';
import { IsInSheetContext } from './Sheet';

/** The bare, themed text input that a field draws its frame and label around. */
export default function Input(props: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const { colors, colorScheme } = useTheme();
  // A sheet rises above the keyboard only for its own input component.
  const Component = useContext(IsInSheetContext)
    ? (BottomSheetTextInput as ComponentType<TextInputProps>)
    : TextInput;
  return (
    <Component
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.onSurfaceVariant}
      {...props}
    />
  );
}
