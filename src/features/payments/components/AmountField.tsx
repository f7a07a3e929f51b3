import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Pressable, type TextInput, type TextInputProps } from 'react-native';
import { FieldError, Icon, Input, Stack, Text } from '../../../components/ui';
import { getCurrencySymbol } from '../../../domain/money';
import { useAccountState } from '../../../store/accountStore';
import {
  createThemedStyles,
  getMaxFontScale,
  RADII,
  SIZES,
  SPACING,
  TRANSITION_MS,
  TYPOGRAPHY,
} from '../../../theme';

/** The field's sheet must be on screen before the field takes focus. */
const AUTO_FOCUS_DELAY_MS = 2 * TRANSITION_MS;

interface AmountFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'readOnly' | 'onSubmitEditing'
> {
  label: string;
  /** The text as typed. parseAmount reads it. */
  value: string;
  /** Shown below the field while there is no error. */
  hint?: string | null;
  error?: string | null;
  onChangeText: (text: string) => void;
}

export default function AmountField({
  label,
  hint,
  error,
  autoFocus,
  ...inputProps
}: AmountFieldProps): ReactElement {
  const styles = useStyles();
  const symbol = getCurrencySymbol(useAccountState(state => state.profile.currency));
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    if (autoFocus) {
      const timer = setTimeout(() => inputRef.current?.focus(), AUTO_FOCUS_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [autoFocus]);

  return (
    <Stack gap={SPACING.controlGap}>
      {/* Extends the input's touch target to the whole frame. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[styles.frame, Boolean(error) && styles.invalid]}
      >
        <Stack isFlexible>
          <Text variant="secondary" aria-hidden>
            {label}
          </Text>
          <Stack direction="row" style={styles.amount}>
            {!inputProps.value.includes(symbol) && (
              <Text variant="amount" aria-hidden>
                {symbol}
              </Text>
            )}
            <Input
              {...inputProps}
              ref={inputRef}
              aria-label={label}
              inputMode="decimal"
              returnKeyType="done"
              autoComplete="off"
              autoCorrect={false}
              selectTextOnFocus
              maxFontSizeMultiplier={getMaxFontScale('amount')}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              style={styles.input}
            />
          </Stack>
        </Stack>
        <Icon icon={Pencil} color={isFocused ? 'primaryText' : 'onSurfaceVariant'} />
      </Pressable>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </Stack>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.page,
    paddingVertical: 11,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: RADII.card,
  },
  invalid: { borderColor: colors.danger },
  amount: { marginVertical: -4 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    padding: 0,
    fontFamily: TYPOGRAPHY.amount.fontFamily,
    fontSize: TYPOGRAPHY.amount.fontSize,
    letterSpacing: TYPOGRAPHY.amount.letterSpacing,
    color: colors.onSurface,
  },
}));
