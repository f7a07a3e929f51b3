import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { DestructiveDialog, Notice } from '../../../components/ui';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { useSyncEngine } from '../../../sync/contexts';
import { showSaveError } from '../../../utils/toast';
import { describeUnblockedEntries, getDiscardText } from '../dialogText';
import type { DiscardEffects } from '../selectors';

interface DiscardDialogProps {
  effects: DiscardEffects;
  onClose: () => void;
}

export default function DiscardDialog({ effects, onClose }: DiscardDialogProps): ReactElement {
  const engine = useSyncEngine();
  const formatMoney = useMoneyFormatter();

  async function handleConfirm(): Promise<void> {
    await engine.actions.discardItem(effects.entry.item).catch(showSaveError);
    onClose();
  }

  return (
    <DestructiveDialog
      {...getDiscardText(effects, formatMoney)}
      onCancel={onClose}
      onConfirm={handleConfirm}
    >
      {effects.unblockedEntries.length > 0 && (
        <Notice
          variant="neutral"
          icon={Clock}
          {...describeUnblockedEntries(effects.unblockedEntries, formatMoney)}
        />
      )}
    </DestructiveDialog>
  );
}
