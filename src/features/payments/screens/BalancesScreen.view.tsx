import type { FlashListRef } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import Sun from 'lucide-react-native/icons/sun';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import MalformedDocumentsNotice from '../../../components/MalformedDocumentsNotice';
import QueryPlaceholder from '../../../components/QueryPlaceholder';
import TabHeader from '../../../components/TabHeader';
import {
  Button,
  EmptyState,
  FloatingFooter,
  IconCircle,
  List,
  Screen,
} from '../../../components/ui';
import type { QueryStatus } from '../../../store/syncSelectors';
import { formatCount } from '../../../utils/text';
import { ActionUndoBar } from '../../undo';
import BalanceRow from '../components/BalanceRow';
import BalanceSummaryCard from '../components/BalanceSummaryCard';
import CardAttemptNotice from '../components/CardAttemptNotice';
import SearchField from '../components/SearchField';
import type { Balances, CustomerBalance } from '../selectors';
import { styles } from './BalancesScreen.styles';

interface BalancesViewProps {
  status: QueryStatus;
  balances: Balances;
  matchingRows: CustomerBalance[];
  query: string;
  malformedDocumentCount: number;
  onQueryChange: (query: string) => void;
  onOpenCustomer: (customerId: string) => void;
  onOpenToday: () => void;
  onRetry: () => unknown;
}

function getOverline({ balances: { rows }, matchingRows }: BalancesViewProps): string {
  if (rows.length === 0) {
    return 'Your customers';
  }
  const customerCount = formatCount(rows.length, 'customer');
  return matchingRows.length < rows.length
    ? `${matchingRows.length} of ${customerCount}`
    : customerCount;
}

function BalancesOverview({
  status,
  balances: { rows, totalPence, penceByAge },
  matchingRows,
  query,
  onQueryChange,
  onOpenToday,
  onRetry,
}: BalancesViewProps): ReactElement {
  if (status !== 'loaded') {
    return (
      <QueryPlaceholder status={status} subject="what’s owed" hasSummaryCard onRetry={onRetry} />
    );
  }
  if (rows.length === 0) {
    return (
      <EmptyState
        picture={<IconCircle icon={Check} variant="success" size={72} />}
        title="Everyone’s paid up."
        message="Cleans that are done but not paid for will show here."
      >
        <Button label="See today’s round" icon={Sun} variant="tinted" onPress={onOpenToday} />
      </EmptyState>
    );
  }
  return (
    <>
      {/* Hidden during a search, so that the matches fit above the keyboard. */}
      {query === '' && <BalanceSummaryCard totalPence={totalPence} penceByAge={penceByAge} />}
      <SearchField query={query} onChange={onQueryChange} />
      {matchingRows.length === 0 && (
        <EmptyState
          picture={<IconCircle icon={Search} variant="neutral" size={72} />}
          title="No matches"
          message="Only customers who owe you are listed. Try part of a name or street."
        />
      )}
    </>
  );
}

export default function BalancesView(props: BalancesViewProps): ReactElement {
  const rows = props.status === 'loaded' ? props.matchingRows : [];
  const listRef = useRef<FlashListRef<CustomerBalance>>(null);

  // Typing hides the summary card, which would move the field out of view in a scrolled list.
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [props.query]);

  return (
    <Screen>
      <TabHeader title="Owed" overline={getOverline(props)} />
      <List
        ref={listRef}
        data={rows}
        keyExtractor={row => row.customer.id}
        renderItem={({ item, index }) => (
          <BalanceRow
            balance={item}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
            onPress={props.onOpenCustomer}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <CardAttemptNotice />
            <MalformedDocumentsNotice count={props.malformedDocumentCount} />
            <BalancesOverview {...props} />
          </View>
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      <FloatingFooter>
        <ActionUndoBar />
      </FloatingFooter>
    </Screen>
  );
}
