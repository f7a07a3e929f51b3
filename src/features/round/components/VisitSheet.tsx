import type { ReactElement } from 'react';
import type { Visit } from '../../../domain/documents';
import { TakePaymentSheet } from '../../payments';
import type { VisitSheetKind } from '../runState';
import ChangePriceSheet from './ChangePriceSheet';
import MoveVisitsSheet from './MoveVisitsSheet';
import SkipVisitSheet from './SkipVisitSheet';

interface VisitSheetProps {
  kind: VisitSheetKind;
  visit: Visit;
  onClose: () => void;
}

export default function VisitSheet({ kind, visit, onClose }: VisitSheetProps): ReactElement {
  switch (kind) {
    case 'skip':
      return <SkipVisitSheet visit={visit} onClose={onClose} />;
    case 'move':
      return <MoveVisitsSheet title="Move this stop" visits={[visit]} onClose={onClose} />;
    case 'price':
      return <ChangePriceSheet visit={visit} onClose={onClose} />;
    case 'payment':
      return (
        <TakePaymentSheet customerId={visit.customer_id} visitId={visit.id} onClose={onClose} />
      );
  }
}
