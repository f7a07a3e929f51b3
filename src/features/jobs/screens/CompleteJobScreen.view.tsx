import { useRef, useState, type ReactElement } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import StackHeader from '../../../components/StackHeader';
import { Screen, SectionHeader, Stack, Text } from '../../../components/ui';
import { MAX_PHOTO_COUNT, type Customer, type Job } from '../../../domain/documents';
import type { JobDraft } from '../../../domain/localRecords';
import { SPACING } from '../../../theme';
import CustomerCard from '../components/CustomerCard';
import DraftSaveError from '../components/DraftSaveError';
import NotesField from '../components/NotesField';
import PhotoGrid from '../components/PhotoGrid';
import PhotoSourceButtons from '../components/PhotoSourceButtons';
import PhotoUndoBar from '../components/PhotoUndoBar';
import SubmitBar from '../components/SubmitBar';
import { styles } from './CompleteJobScreen.styles';

interface CompleteJobViewProps {
  job: Job;
  customer: Customer | undefined;
  draft: JobDraft;
  notesError: string | null;
  isDraftSaved: boolean;
  isOnline: boolean;
  onBack: () => void;
  onChangeNotes: (notes: string) => void;
  onOpenPhoto: (photoId: string) => void;
  onRemovePhoto: (photoId: string) => unknown;
  onSubmit: () => unknown;
}

/** Keeps two lines of the field visible between the caret and the Submit bar. */
const CARET_CLEARANCE = 48;

export default function CompleteJobView({
  job,
  customer,
  draft,
  notesError,
  isDraftSaved,
  isOnline,
  onBack,
  onChangeNotes,
  onOpenPhoto,
  onRemovePhoto,
  onSubmit,
}: CompleteJobViewProps): ReactElement {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [submitBarHeight, setSubmitBarHeight] = useState(0);

  function handleSubmit(): unknown {
    // An error appears under the notes, which the photos may have pushed out of view.
    scrollViewRef.current?.scrollTo({ y: 0 });
    return onSubmit();
  }

  return (
    <Screen>
      <StackHeader
        title="Complete job"
        trailing={
          isDraftSaved && (
            <Text variant="secondary" align="right" maxFontSizeMultiplier={1.2}>
              Draft saved
            </Text>
          )
        }
        onBack={onBack}
      />
      <Stack isFlexible>
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={submitBarHeight + CARET_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Stack gap={SPACING.gap}>
            <DraftSaveError jobId={job.id} />
            <CustomerCard customer={customer} />
          </Stack>
          <NotesField notes={draft.notes} error={notesError} onChange={onChangeNotes} />
          <SectionHeader title="Photos" detail={`${draft.photos.length} of ${MAX_PHOTO_COUNT}`} />
          <Stack gap={SPACING.gap}>
            <PhotoGrid photos={draft.photos} onOpen={onOpenPhoto} onRemove={onRemovePhoto} />
            <PhotoSourceButtons job={job} photoCount={draft.photos.length} />
          </Stack>
        </KeyboardAwareScrollView>
        <PhotoUndoBar jobId={job.id} />
      </Stack>
      <SubmitBar isOnline={isOnline} onHeightChange={setSubmitBarHeight} onSubmit={handleSubmit} />
    </Screen>
  );
}
