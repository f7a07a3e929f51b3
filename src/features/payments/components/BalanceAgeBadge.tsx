import type { ReactElement } from 'react';
import { Badge } from '../../../components/ui';
import type { BalanceBreakdown } from '../../../domain/balance';
import { useAccountState } from '../../../store/accountStore';
import type { StatusVariant } from '../../../theme';
import { getAgeBucket, type AgeBucket } from '../balanceAge';
import { formatBalanceAge } from '../balanceText';
import { selectAgeThresholds } from '../selectors';

const VARIANTS: Record<AgeBucket, StatusVariant> = {
  under30: 'neutral',
  from30: 'warning',
  from60: 'danger',
  undated: 'neutral',
};

export default function BalanceAgeBadge({ balance }: { balance: BalanceBreakdown }): ReactElement {
  const today = useAccountState(state => state.today);
  const thresholds = useAccountState(selectAgeThresholds);
  const bucket = getAgeBucket(balance.charges[0]?.date ?? null, thresholds);
  return <Badge label={formatBalanceAge(balance, today)} variant={VARIANTS[bucket]} />;
}
