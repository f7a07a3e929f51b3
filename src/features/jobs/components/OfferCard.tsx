import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import PendingBadge from '../../../components/PendingBadge';
import {
  Button,
  ButtonRow,
  Card,
  Icon,
  IconButton,
  Stack,
  Text,
  Touchable,
} from '../../../components/ui';
import type { Job } from '../../../domain/documents';
import { useAccountState } from '../../../store/accountStore';
import { selectDocumentSyncStatus } from '../../../store/syncSelectors';
import { SIZES, SPACING } from '../../../theme';
import { useCustomerText } from '../hooks/useCustomerText';
import { formatJobSchedule } from '../jobText';
import JobStatusBadge from './JobStatusBadge';

interface OfferCardProps {
  job: Job;
  isCompact: boolean;
  onOpen: (jobId: string) => void;
  onAccept: (job: Job) => unknown;
  onDecline: (job: Job) => void;
}

function OfferCard({ job, isCompact, onOpen, onAccept, onDecline }: OfferCardProps): ReactElement {
  const today = useAccountState(state => state.today);
  const { name, address } = useCustomerText(job.customer_id);
  const syncStatus = useAccountState(state => selectDocumentSyncStatus(state, job.id));
  const schedule = (
    <Text variant="secondary" color="onInverseVariant" style={styles.shrinking}>
      {formatJobSchedule(job, today)}
    </Text>
  );

  if (isCompact) {
    return (
      <Card variant="inverse" style={styles.compactCard}>
        <Touchable onPress={() => onOpen(job.id)} style={styles.compactSummary}>
          <Text variant="rowTitle" color="onInverse" numberOfLines={2}>
            {name}
          </Text>
          <Stack direction="row" gap={6} isWrapping>
            {schedule}
            <PendingBadge status={syncStatus} />
          </Stack>
        </Touchable>
        <IconButton
          icon={X}
          label={`Decline job for ${name}`}
          variant="inverseTinted"
          onPress={() => onDecline(job)}
        />
        <IconButton
          icon={Check}
          label={`Accept job for ${name}`}
          variant="inverseFilled"
          onPress={() => onAccept(job)}
        />
      </Card>
    );
  }

  return (
    <Card variant="inverse">
      <Touchable onPress={() => onOpen(job.id)} style={styles.summary}>
        <Stack direction="row" justify="space-between" gap={SPACING.controlGap} isWrapping>
          <JobStatusBadge status={job.status} />
          <Stack direction="row" gap={6} style={styles.shrinking}>
            <Icon icon={Clock} size={16} color="onInverseVariant" />
            {schedule}
          </Stack>
          <PendingBadge status={syncStatus} />
        </Stack>
        <Stack>
          <Text variant="heading" color="onInverse" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="secondary" color="onInverseVariant" numberOfLines={2}>
            {address}
          </Text>
        </Stack>
        {job.description ? (
          <Text variant="callout" color="onInverse" numberOfLines={3}>
            {job.description}
          </Text>
        ) : null}
      </Touchable>
      <ButtonRow>
        <Button label="Decline" variant="inverseTinted" onPress={() => onDecline(job)} />
        <Button label="Accept" icon={Check} variant="inverseFilled" onPress={() => onAccept(job)} />
      </ButtonRow>
    </Card>
  );
}

export default memo(OfferCard);

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
  summary: { gap: 10 },
  compactCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.controlGap,
    marginTop: SPACING.controlGap,
    paddingVertical: 10,
    paddingRight: 10,
  },
  compactSummary: { flex: 1, justifyContent: 'center', gap: 2, minHeight: SIZES.touchTarget },
});
