import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { CardSegment, IconCircle, ListRow, Text } from '../../../components/ui';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import type { StatusVariant } from '../../../theme';

interface HistoryRowProps {
  title: string;
  subtitle: string;
  amountPence: number;
  icon: LucideIcon;
  variant: StatusVariant;
  badge?: ReactNode;
  isFirst: boolean;
  isLast: boolean;
  onPress?: () => void;
}

/** The layout that an unpaid charge and a payment share. */
export default function HistoryRow({
  amountPence,
  icon,
  variant,
  badge,
  isFirst,
  isLast,
  ...rowProps
}: HistoryRowProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        {...rowProps}
        leading={<IconCircle icon={icon} variant={variant} size={36} />}
        trailing={
          <>
            <Text variant="rowTitle" isTabular>
              {formatMoney(amountPence)}
            </Text>
            {badge}
          </>
        }
      />
    </CardSegment>
  );
}
