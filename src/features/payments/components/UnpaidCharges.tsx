import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactElement } from 'react';
import { SectionHeader } from '../../../components/ui';
import type { BalanceBreakdown } from '../../../domain/balance';
import { useAccountState } from '../../../store/accountStore';
import { formatHistoryDate } from '../balanceText';
import HistoryRow from './HistoryRow';

/** The unpaid visits, newest first, then the part of the balance that has no date. */
function UnpaidCharges({ undatedPence, charges }: BalanceBreakdown): ReactElement | null {
  const today = useAccountState(state => state.today);
  const rows = charges
    .map(charge => ({
      title: 'Clean',
      subtitle: formatHistoryDate(charge.date, today),
      amountPence: charge.amount_pence,
    }))
    .reverse();
  if (undatedPence > 0) {
    rows.push({ title: 'Earlier work', subtitle: 'No date recorded', amountPence: undatedPence });
  }

  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Unpaid" />
      {rows.map((row, index) => (
        <HistoryRow
          key={index}
          {...row}
          icon={Clock}
          variant="warning"
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        />
      ))}
    </>
  );
}

export default memo(UnpaidCharges);
