import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/ui';
import type { PaymentMethod } from '../../../domain/documents';
import { createThemedStyles, RADII, SPACING } from '../../../theme';
import { PAYMENT_METHODS } from '../paymentMethods';

interface MethodPickerProps {
  methods: PaymentMethod[];
  selectedMethod: PaymentMethod;
  isMethodDisabled: (method: PaymentMethod) => boolean;
  onSelect: (method: PaymentMethod) => void;
}

export default function MethodPicker({
  methods,
  selectedMethod,
  isMethodDisabled,
  onSelect,
}: MethodPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Payment method" style={styles.group}>
      {methods.map(method => {
        const { label, shortLabel, icon } = PAYMENT_METHODS[method];
        const isSelected = method === selectedMethod;
        const isDisabled = isMethodDisabled(method);
        const color = isSelected ? 'primaryText' : 'onSurface';
        return (
          <Touchable
            key={method}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(method)}
            style={[styles.option, isSelected ? styles.selected : isDisabled && styles.disabled]}
          >
            <Icon icon={icon} size={24} color={color} />
            <Text variant="bodyStrong" color={color} align="center" style={styles.label}>
              {shortLabel}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.controlGap },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: 78,
    padding: 7,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.control,
  },
  // The options have equal widths until large text makes a label wider than this.
  label: { minWidth: 72 },
  selected: {
    padding: 6,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  disabled: {
    opacity: 0.45,
    borderColor: colors.neutralContainer,
    backgroundColor: colors.neutralContainer,
  },
}));
