import Check from 'lucide-react-native/icons/check';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Badge, type BadgeProps } from '../../../components/ui';
import type { Job } from '../../../domain/documents';

const STATUS_BADGES: Record<Job['status'], BadgeProps> = {
  offered: { label: 'New job', variant: 'accent' },
  accepted: { label: 'Accepted' },
  in_progress: { label: 'In progress', variant: 'primary', icon: Wrench },
  completed: { label: 'Completed', variant: 'success', icon: Check },
  declined: { label: 'Declined', icon: X },
};

type JobStatusBadgeProps = Pick<Job, 'status'> & Pick<BadgeProps, 'maxFontScale'>;

export default function JobStatusBadge({
  status,
  maxFontScale,
}: JobStatusBadgeProps): ReactElement {
  return <Badge {...STATUS_BADGES[status]} maxFontScale={maxFontScale} />;
}
