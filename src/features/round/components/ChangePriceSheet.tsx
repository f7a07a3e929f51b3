import { useState, type ReactElement } from 'react';
import { Button, Sheet, SheetFooter } from '../../../components/ui';
import type { Visit } from '../../../domain/documents';
import { formatAmountInput, parseAmount } from '../../../domain/money';
import { getOriginalVisitId } from '../../../domain/mutations/visitPlans';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { useAccountState } from '../../../store/accountStore';
import { selectVisitPricePence } from '../../../store/scheduleSelectors';
import { useSyncEngine } from '../../../sync/contexts';
import { showSaveError } from '../../../utils/toast';
import { AmountField, getAmountErrorMessage } from '../../payments';

interface ChangePriceSheetProps {
  visit: Visit;
  onClose: () => void;
}

function ChangePriceForm({ visit, onClose }: ChangePriceSheetProps): ReactElement {
  const { store, records } = useSyncEngine();
  const formatMoney = useMoneyFormatter();
  const currency = useAccountState(state => state.profile.currency);
  const [initialPence] = useState(() => selectVisitPricePence(store.getState(), visit));
  const [text, setText] = useState(formatAmountInput(initialPence));
  const [error, setError] = useState<string | null>(null);

  async function savePrice(pricePence: number): Promise<void> {
    const draft = pricePence === visit.price_pence ? null : { price_pence: pricePence };
    try {
      await records.updateRecord('visitDrafts', getOriginalVisitId(visit), () => draft);
      onClose();
    } catch {
      showSaveError();
    }
  }

  function handleChangeText(nextText: string): void {
    setText(nextText);
    setError(null);
  }

  async function handleSubmit(): Promise<void> {
    const price = parseAmount(text, { currency, isZeroAllowed: true });
    if (price.outcome === 'valid') {
      await savePrice(price.amountPence);
    } else {
      setError(getAmountErrorMessage(price.code, currency));
    }
  }

  return (
    <>
      <AmountField
        label="Price today"
        autoFocus
        value={text}
        error={error}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
      {initialPence !== visit.price_pence && (
        <Button
          label={`Go back to ${formatMoney(visit.price_pence)}`}
          variant="outlined"
          onPress={() => savePrice(visit.price_pence)}
        />
      )}
      <SheetFooter>
        <Button label="Use this price" size="large" onPress={handleSubmit} />
      </SheetFooter>
    </>
  );
}

export default function ChangePriceSheet({ visit, onClose }: ChangePriceSheetProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  return (
    <Sheet
      title="Change price"
      subtitle={`For this clean only. It’s usually ${formatMoney(visit.price_pence)}.`}
      onClose={onClose}
    >
      <ChangePriceForm visit={visit} onClose={onClose} />
    </Sheet>
  );
}
