import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CardSegment, Icon, IconCircle, ListRow } from '../../../components/ui';
import type { Customer } from '../../../domain/documents';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { getTodayVisitLabel } from '../messageText';
import type { TodayVisit } from '../selectors';

interface CustomerLinksProps {
  customer: Customer;
  todayVisit: TodayVisit | undefined;
  onOpenVisit: (visitId: string) => void;
  onOpenPayments: (customerId: string) => void;
}

export default function CustomerLinks({
  customer,
  todayVisit,
  onOpenVisit,
  onOpenPayments,
}: CustomerLinksProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const hasBalance = customer.balance_pence > 0;
  const chevron = <Icon icon={ChevronRight} color="onSurfaceVariant" />;

  return (
    <View>
      {todayVisit && (
        <CardSegment isFirst isLast={false}>
          <ListRow
            title={getTodayVisitLabel(todayVisit.visitNumber, todayVisit.visit.status)}
            subtitle="Go to their stop"
            leading={<IconCircle icon={MapPin} variant="primary" />}
            trailing={chevron}
            onPress={() => onOpenVisit(todayVisit.visit.id)}
          />
        </CardSegment>
      )}
      <CardSegment isFirst={!todayVisit} isLast>
        <ListRow
          title={hasBalance ? `Owes ${formatMoney(customer.balance_pence)}` : 'Nothing owed'}
          subtitle="See their payments"
          leading={<IconCircle icon={Wallet} variant={hasBalance ? 'warning' : 'neutral'} />}
          trailing={chevron}
          onPress={() => onOpenPayments(customer.id)}
        />
      </CardSegment>
    </View>
  );
}
