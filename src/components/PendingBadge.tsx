import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { Badge } from './ui';

interface PendingBadgeProps {
  /** From selectDocumentSyncStatus. Null renders nothing. */
  status: 'pending' | 'failed' | null;
}

export default function PendingBadge({ status }: PendingBadgeProps): ReactElement | null {
  switch (status) {
    case 'pending':
      return <Badge label="To send" variant="warning" icon={CloudUpload} />;
    case 'failed':
      return <Badge label="Not sent" variant="danger" icon={CircleAlert} />;
    case null:
      return null;
  }
}
