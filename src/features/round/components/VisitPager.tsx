import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Stack, Text, Touchable } from '../../../components/ui';
import { SIZES, SPACING } from '../../../theme';
import { getVisitName } from '../../../utils/customers';
import type { VisitRowData } from '../visitRows';

interface PagerButtonProps {
  label: 'Previous' | 'Next';
  row: VisitRowData | undefined;
  onSelectVisit: (visitId: string) => void;
}

function PagerButton({ label, row, onSelectVisit }: PagerButtonProps): ReactElement {
  if (!row) {
    return <View style={styles.button} />;
  }
  const isNext = label === 'Next';
  const align = isNext ? 'right' : undefined;
  const visitName = getVisitName(row.customer);
  return (
    <Touchable
      aria-label={`${label}, ${visitName}`}
      onPress={() => onSelectVisit(row.visit.id)}
      style={[styles.button, isNext && styles.reversed]}
    >
      <Icon icon={isNext ? ChevronRight : ChevronLeft} color="onSurfaceVariant" />
      <Stack isFlexible>
        <Text variant="secondary" align={align}>
          {label}
        </Text>
        <Text variant="label" align={align} numberOfLines={1}>
          {visitName}
        </Text>
      </Stack>
    </Touchable>
  );
}

interface VisitPagerProps {
  previousRow: VisitRowData | undefined;
  nextRow: VisitRowData | undefined;
  onSelectVisit: (visitId: string) => void;
}

export default function VisitPager({
  previousRow,
  nextRow,
  onSelectVisit,
}: VisitPagerProps): ReactElement {
  return (
    <Stack direction="row" gap={SPACING.gap}>
      <PagerButton label="Previous" row={previousRow} onSelectVisit={onSelectVisit} />
      <PagerButton label="Next" row={nextRow} onSelectVisit={onSelectVisit} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: SIZES.button },
  reversed: { flexDirection: 'row-reverse' },
});
