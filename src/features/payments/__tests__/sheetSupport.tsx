import { useState } from 'react';
import { renderApp } from '../../../../tests/support/renderApp';
import CardAttemptNotice from '../components/CardAttemptNotice';
import TakePaymentSheet from '../components/TakePaymentSheet';
import { customer, scenario, visit } from './fixtures';

function SheetHost(sheetProps) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <>
      <CardAttemptNotice />
      {isOpen && (
        <TakePaymentSheet
          customerId={customer.id}
          visitId={visit.id}
          onClose={() => setIsOpen(false)}
          {...sheetProps}
        />
      )}
    </>
  );
}

/** Opens Take payment for the fixture's visit, beside a CardAttemptNotice. */
export function renderSheet({ sheetProps = {}, ...options } = {}) {
  return renderApp({ scenario, content: <SheetHost {...sheetProps} />, ...options });
}
