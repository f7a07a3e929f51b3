import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import DoubleTapGuard from '../../../components/DoubleTapGuard';
import { ActionBar, Button, ButtonRow, Stack } from '../../../components/ui';
import type { Job } from '../../../domain/documents';
import { SPACING } from '../../../theme';
import { useJobTransitions } from '../hooks/useJobTransitions';
import CameraButton from './CameraButton';
import DeclineSheet from './DeclineSheet';

interface OpenJobActionsProps {
  job: Job;
  onComplete: () => void;
}

/** The actions that an open job's status allows. */
export default function OpenJobActions({ job, onComplete }: OpenJobActionsProps): ReactElement {
  const { guardRevision, advanceJob } = useJobTransitions();
  const [isDeclining, setIsDeclining] = useState(false);

  return (
    <ActionBar>
      <Stack direction="row" gap={SPACING.controlGap}>
        {job.status !== 'offered' && <CameraButton job={job} />}
        <DoubleTapGuard revision={guardRevision}>
          {job.status === 'offered' && (
            <ButtonRow>
              <Button
                label="Decline"
                variant="outlined"
                size="large"
                onPress={() => setIsDeclining(true)}
              />
              <Button
                label="Accept"
                icon={Check}
                size="large"
                onPress={() => advanceJob(job, 'acceptJob')}
              />
            </ButtonRow>
          )}
          {job.status === 'accepted' && (
            <ButtonRow>
              <Button label="Complete" variant="tinted" size="large" onPress={onComplete} />
              <Button
                label="Start"
                icon={Play}
                size="large"
                onPress={() => advanceJob(job, 'startJob')}
              />
            </ButtonRow>
          )}
          {job.status === 'in_progress' && (
            <Button label="Complete" icon={Check} size="large" onPress={onComplete} />
          )}
        </DoubleTapGuard>
      </Stack>
      {isDeclining && <DeclineSheet job={job} onClose={() => setIsDeclining(false)} />}
    </ActionBar>
  );
}
