import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, ButtonRow } from '../components/ui';
import { getDayStart, toCalendarDate } from '../domain/dates';
import type { DatePickerProps } from '../services/device';
import { createThemedStyles, RADII, SPACING, useTheme } from '../theme';

/**
 * A native modal, so that it appears above an open sheet. The panel has the screen's full width,
 * because the calendar sizes itself and is wider than a Dialog on a small phone.
 */
export default function IosDatePicker({
  value,
  minimumDate,
  onSelect,
  onCancel,
}: DatePickerProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const [selectedDate, setSelectedDate] = useState(value < minimumDate ? minimumDate : value);

  return (
    <Modal animationType="fade" transparent onRequestClose={onCancel}>
      <View style={styles.scrim} onAccessibilityEscape={onCancel}>
        <Pressable role="button" aria-label="Dismiss" onPress={onCancel} style={styles.outside} />
        <View style={[styles.panel, { paddingBottom: Math.max(insets.bottom, SPACING.page) }]}>
          <DateTimePicker
            display="inline"
            value={getDayStart(selectedDate)}
            minimumDate={getDayStart(minimumDate)}
            accentColor={colors.primaryText}
            themeVariant={colorScheme}
            onValueChange={(_event, date) => setSelectedDate(toCalendarDate(date))}
            style={styles.calendar}
          />
          <View style={styles.actions}>
            <ButtonRow>
              <Button label="Cancel" variant="outlined" onPress={onCancel} />
              <Button label="Choose date" onPress={() => onSelect(selectedDate)} />
            </ButtonRow>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flex: 1 },
  panel: {
    paddingTop: SPACING.controlGap,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  calendar: { alignSelf: 'center', maxWidth: '100%' },
  actions: { paddingHorizontal: SPACING.page },
}));
