import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Icon, SegmentedBar, Stack, Text } from '../../../components/ui';
import { useAccountState } from '../../../store/accountStore';
import { createThemedStyles, RADII, SPACING, type ColorName } from '../../../theme';
import { formatCompletionTitle } from '../jobText';
import type { JobWork, UploadStatus } from '../jobWorkSelectors';
import { formatSendProgress } from '../photoText';

const SEGMENT_COLORS: Record<UploadStatus, ColorName> = {
  uploaded: 'inverseSuccess',
  uploading: 'inversePrimary',
  pending: 'inverseContainer',
  local: 'inverseContainer',
  failed: 'inverseDanger',
  missing: 'inverseDanger',
};

interface CompletionCardProps {
  completedAt: number | null;
  work: JobWork;
}

/** When a job was completed, and how much of it the office has. */
export default function CompletionCard({ completedAt, work }: CompletionCardProps): ReactElement {
  const styles = useStyles();
  const today = useAccountState(state => state.today);
  const statuses = work.submittedPhotos.map(photo => photo.uploadStatus);
  const hasProgress = statuses.some(status => status !== 'uploaded' && status !== 'local');

  return (
    <Card variant="inverse">
      <Stack direction="row" gap={SPACING.gap}>
        <View style={styles.checkCircle}>
          <Icon icon={Check} size={26} strokeWidth={3} color="onAccent" />
        </View>
        <Stack isFlexible>
          <Text variant="heading" color="onInverse" role="heading">
            {formatCompletionTitle(completedAt, today)}
          </Text>
          <Text variant="secondary" color="onInverseVariant">
            {formatSendProgress(work.isCompletionPending, statuses)}
          </Text>
        </Stack>
      </Stack>
      {hasProgress && (
        <SegmentedBar segments={statuses.map(status => ({ color: SEGMENT_COLORS[status] }))} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  checkCircle: { padding: 11, borderRadius: RADII.full, backgroundColor: colors.inverseSuccess },
}));
