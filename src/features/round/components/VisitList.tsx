import type { FlashListProps, ListRenderItem } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { List } from '../../../components/ui';
import type { VisitRowData } from '../visitRows';
import VisitRow from './VisitRow';

interface VisitListProps extends Pick<
  FlashListProps<VisitRowData>,
  'ListHeaderComponent' | 'contentContainerStyle' | 'initialScrollIndex' | 'onScroll'
> {
  rows: VisitRowData[];
  currentVisitId: string | undefined;
  /** Must be stable, or every row renders again. */
  onPressVisit: (visitId: string) => void;
}

function getRowKey(row: VisitRowData): string {
  return row.visit.id;
}

export default function VisitList({
  rows,
  currentVisitId,
  onPressVisit,
  ...listProps
}: VisitListProps): ReactElement {
  const renderRow = useCallback<ListRenderItem<VisitRowData>>(
    ({ item }) => (
      <VisitRow {...item} isCurrent={item.visit.id === currentVisitId} onPress={onPressVisit} />
    ),
    [currentVisitId, onPressVisit],
  );
  return <List {...listProps} data={rows} keyExtractor={getRowKey} renderItem={renderRow} />;
}
