import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ButtonRow,
  Card,
  Icon,
  Notice,
  Stack,
  Text,
  Touchable,
} from '../../../components/ui';
import type { Customer, Job } from '../../../domain/documents';
import { useExternalApps } from '../../../hooks/useExternalApps';
import { useAccountState } from '../../../store/accountStore';
import { SIZES, SPACING, TYPOGRAPHY } from '../../../theme';
import {
  getCoordinates,
  getCustomerName,
  getNavigationDisabledReason,
  getPhone,
} from '../../../utils/customers';
import { formatJobSchedule, formatOnMyWayText } from '../jobText';
import JobMap from './JobMap';

interface DetailLineProps {
  icon: LucideIcon;
  text: string;
  isLink?: boolean;
}

function DetailLine({ icon, text, isLink }: DetailLineProps): ReactElement {
  return (
    <Stack direction="row" align="flex-start" gap={SPACING.controlGap}>
      <View style={styles.lineIcon}>
        <Icon icon={icon} size={18} color="onSurfaceVariant" />
      </View>
      <Text
        variant={isLink ? 'bodyStrong' : 'body'}
        color={isLink ? 'primaryText' : 'onSurface'}
        style={styles.lineText}
      >
        {text}
      </Text>
    </Stack>
  );
}

interface JobLocationCardProps {
  job: Job;
  customer: Customer | undefined;
}

/** Where and when an open job is, and how to reach its customer. */
function JobLocationCard({ job, customer }: JobLocationCardProps): ReactElement {
  const { openDialer, openDirections, openSms } = useExternalApps();
  const today = useAccountState(state => state.today);
  const workerName = useAccountState(state => state.profile.name);
  const coordinates = getCoordinates(customer);
  const phone = getPhone(customer);
  const accessNotes = customer?.access_notes?.trim();
  const navigationDisabledReason = getNavigationDisabledReason(customer);

  return (
    <Card variant="flush">
      {coordinates && <JobMap coordinates={coordinates} />}
      <Stack gap={SPACING.gap} style={styles.content}>
        <Stack gap={SPACING.controlGap}>
          <Text variant="headline" role="heading">
            {getCustomerName(customer)}
          </Text>
          <DetailLine icon={MapPin} text={customer?.address || 'No address'} />
          <DetailLine icon={Clock} text={formatJobSchedule(job, today)} />
          {phone ? (
            <Touchable
              aria-label={`Call ${phone}`}
              onPress={() => openDialer(phone)}
              style={styles.phoneButton}
            >
              <DetailLine icon={Phone} text={phone} isLink />
            </Touchable>
          ) : (
            <DetailLine icon={Phone} text="No phone number" />
          )}
        </Stack>
        {accessNotes ? <Notice variant="neutral" icon={KeyRound} message={accessNotes} /> : null}
        <ButtonRow>
          <Button
            label="Navigate"
            icon={Navigation}
            variant="tinted"
            isDisabled={navigationDisabledReason !== null}
            onPress={() => coordinates && openDirections(coordinates)}
          />
          {job.status !== 'offered' && (
            <Button
              label="On my way"
              icon={MessageSquare}
              variant="tinted"
              isDisabled={!phone}
              onPress={() => phone && openSms(phone, formatOnMyWayText(workerName))}
            />
          )}
        </ButtonRow>
        {navigationDisabledReason ? (
          <Text variant="secondary">{navigationDisabledReason}</Text>
        ) : null}
      </Stack>
    </Card>
  );
}

// Job detail stays mounted under Complete job, and renders at each keystroke of the draft.
export default memo(JobLocationCard);

/** Makes the phone line a full touch target without moving the lines around it. */
const PHONE_PADDING = (SIZES.touchTarget - TYPOGRAPHY.bodyStrong.lineHeight) / 2;

const styles = StyleSheet.create({
  content: { padding: SPACING.page },
  lineIcon: { marginTop: 2 },
  lineText: { flexShrink: 1 },
  phoneButton: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginVertical: -PHONE_PADDING,
    paddingVertical: PHONE_PADDING,
  },
});
