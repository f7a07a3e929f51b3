import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { SPACING } from '../../theme';
import Button from './Button';
import Dialog from './Dialog';
import IconCircle from './IconCircle';
import Stack from './Stack';
import Text from './Text';

interface DestructiveDialogProps {
  title: string;
  message: string;
  cancelLabel: string;
  confirmLabel: string;
  /** The confirmed action is running, and can no longer be cancelled. */
  isConfirming?: boolean;
  onCancel: () => void;
  onConfirm: () => unknown;
  /** Details, shown between the message and the buttons. */
  children?: ReactNode;
}

/** Confirms an action that loses data. The safe choice is the filled button. */
export default function DestructiveDialog({
  title,
  message,
  cancelLabel,
  confirmLabel,
  isConfirming = false,
  onCancel,
  onConfirm,
  children,
}: DestructiveDialogProps): ReactElement {
  function handleClose(): void {
    if (!isConfirming) {
      onCancel();
    }
  }

  return (
    <Dialog label={title} onClose={handleClose}>
      <Stack align="center">
        <IconCircle icon={TriangleAlert} variant="danger" size={48} />
      </Stack>
      <Stack gap={6}>
        <Text variant="heading" align="center" role="heading">
          {title}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      </Stack>
      {children}
      <Stack gap={SPACING.controlGap}>
        <Button label={cancelLabel} isDisabled={isConfirming} onPress={onCancel} />
        <Button
          label={confirmLabel}
          variant="danger"
          isLoading={isConfirming}
          onPress={onConfirm}
        />
      </Stack>
    </Dialog>
  );
}
