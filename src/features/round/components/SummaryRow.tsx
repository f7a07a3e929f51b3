import SkipForward from 'lucide-react-native/icons/skip-forward';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  CardSegment,
  IconCircle,
  ListRow,
  SectionHeader,
  Text,
} from '../../../components/ui';
import type { Visit } from '../../../domain/documents';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { SPACING } from '../../../theme';
import { getCustomerName, getShortAddress } from '../../../utils/customers';
import { joinDetails } from '../../../utils/text';
import type { SummaryRowData } from '../selectors';

interface SummaryRowProps extends SummaryRowData {
  onPress: (visit: Visit) => void;
}

function SummaryRow({
  visit,
  customer,
  amountPence,
  isFirstInGroup,
  isLastInGroup,
  onPress,
}: SummaryRowProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const name = getCustomerName(customer);
  const isSkipped = visit.status === 'skipped';
  return (
    <View style={styles.row}>
      {isFirstInGroup && (
        <SectionHeader
          title={isSkipped ? 'Skipped stops' : 'Still to pay'}
          detail={isSkipped ? undefined : 'Tap to take payment'}
        />
      )}
      <CardSegment isFirst={isFirstInGroup} isLast={isLastInGroup}>
        <ListRow
          title={name}
          subtitle={joinDetails([getShortAddress(customer), isSkipped && visit.skip_reason])}
          leading={
            isSkipped ? <IconCircle icon={SkipForward} variant="neutral" /> : <Avatar name={name} />
          }
          trailing={
            <Text variant="rowTitle" color={isSkipped ? 'onSurfaceVariant' : 'onSurface'} isTabular>
              {formatMoney(amountPence)}
            </Text>
          }
          onPress={() => onPress(visit)}
        />
      </CardSegment>
    </View>
  );
}

export default memo(SummaryRow);

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.page },
});
