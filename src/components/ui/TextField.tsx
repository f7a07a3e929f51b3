import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View, type TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles, getMaxFontScale, RADII, SIZES, TYPOGRAPHY } from '../../theme';
import FieldError from './FieldError';
import Input from './Input';
import Text from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  /** Leaves the label to screen readers, where a heading or the placeholder already shows it. */
  isLabelHidden?: boolean;
  error?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export default function TextField({
  label,
  isLabelHidden,
  error,
  leading,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {leading ? <View style={styles.leading}>{leading}</View> : null}
        <Input
          aria-label={label}
          maxFontSizeMultiplier={getMaxFontScale('body')}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: 8 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  focused: { padding: 0, borderWidth: 2, borderColor: colors.primary },
  invalid: { padding: 0, borderWidth: 2, borderColor: colors.danger },
  leading: { marginRight: -6, paddingLeft: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 14,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.onSurface,
  },
  multiline: { paddingTop: 14, paddingBottom: 14, lineHeight: 24, textAlignVertical: 'top' },
}));
