import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Stack, Text, Touchable } from '../../../components/ui';
import { isVisitUncharged } from '../../../domain/visitPrice';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { useAccountState } from '../../../store/accountStore';
import { createThemedStyles, SIZES, SPACING } from '../../../theme';
import type { AmountDue } from '../amountDue';
import { formatChargeDate } from '../balanceText';
import SwitchIndicator, { SWITCH_WIDTH } from './SwitchIndicator';

interface LineItemProps {
  title: string;
  subtitle?: string;
  amountPence: number;
}

function LineItem({ title, subtitle, amountPence }: LineItemProps): ReactElement {
  const styles = useStyles();
  const formatMoney = useMoneyFormatter();
  return (
    <Stack direction="row" isFlexible isWrapping style={styles.lineItem}>
      <Stack style={styles.description}>
        <Text>{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </Stack>
      <Text variant="bodyStrong" isTabular>
        {formatMoney(amountPence)}
      </Text>
    </Stack>
  );
}

interface AmountDueCardProps {
  due: AmountDue;
  isVisitIncluded: boolean;
  isDisabled: boolean;
  onToggleVisit: () => void;
}

/** What the amount is made of, with the switch that leaves an uncharged visit out. */
export default function AmountDueCard({
  due: { visit, visitPence, otherPence, otherSince },
  isVisitIncluded,
  isDisabled,
  onToggleVisit,
}: AmountDueCardProps): ReactElement {
  const styles = useStyles();
  const today = useAccountState(state => state.today);
  const isUncharged = visit !== null && isVisitUncharged(visit);
  const hasVisitRow = isUncharged || visitPence > 0;
  // Without otherPence, excluding the visit would leave nothing to pay.
  const hasSwitch = isUncharged && (otherPence > 0 || !isVisitIncluded);
  const unchargedSubtitle = isVisitIncluded ? 'Marks this stop done' : 'Left out, not marked done';
  const visitItem = (
    <LineItem
      title={
        visit && visit.date !== today
          ? `Clean on ${formatChargeDate(visit.date, today)}`
          : 'Today’s clean'
      }
      subtitle={isUncharged ? unchargedSubtitle : 'Already marked done'}
      amountPence={visitPence}
    />
  );

  return (
    <Card variant="flush">
      {hasSwitch && (
        <Touchable
          role="switch"
          aria-checked={isVisitIncluded}
          feedback="highlight"
          disabled={isDisabled}
          onPress={onToggleVisit}
          style={styles.row}
        >
          {visitItem}
          <SwitchIndicator isOn={isVisitIncluded} />
        </Touchable>
      )}
      {hasVisitRow && !hasSwitch && (
        <View accessible style={styles.row}>
          {visitItem}
        </View>
      )}
      {otherPence > 0 && (
        <View accessible style={[styles.row, hasVisitRow && styles.divided]}>
          <LineItem
            title={`Owed from ${otherSince ? formatChargeDate(otherSince, today) : 'before'}`}
            amountPence={otherPence}
          />
          {hasSwitch && <View style={styles.switchSpacer} />}
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.page,
    paddingVertical: 11,
  },
  lineItem: { columnGap: SPACING.gap },
  description: { flexGrow: 1, flexBasis: '50%' },
  divided: { borderTopWidth: 1, borderColor: colors.outlineVariant },
  switchSpacer: { width: SWITCH_WIDTH },
}));
