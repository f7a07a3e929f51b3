import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import StackHeader from '../../../components/StackHeader';
import {
  ActionBar,
  Button,
  ButtonRow,
  EmptyState,
  IconCircle,
  Notice,
  Screen,
  Stack,
} from '../../../components/ui';
import type { CalendarDate } from '../../../domain/dates';
import { SPACING } from '../../../theme';
import { getPhone } from '../../../utils/customers';
import CustomerLinks from '../components/CustomerLinks';
import MessageCard from '../components/MessageCard';
import OtherMessages from '../components/OtherMessages';
import type { MessageDetail } from '../selectors';
import { styles } from './MessageDetailScreen.styles';

interface MessageDetailViewProps {
  /** Null when the office has deleted the message. */
  detail: MessageDetail | null;
  today: CalendarDate;
  onBack: () => void;
  onCall: (phone: string) => unknown;
  onText: (phone: string) => unknown;
  onOpenVisit: (visitId: string) => void;
  onOpenPayments: (customerId: string) => void;
  onOpenMessage: (messageId: string) => void;
}

export default function MessageDetailView({
  detail,
  today,
  onBack,
  onCall,
  onText,
  onOpenVisit,
  onOpenPayments,
  onOpenMessage,
}: MessageDetailViewProps): ReactElement {
  if (!detail) {
    return (
      <Screen>
        <StackHeader title="Reply" onBack={onBack} />
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            picture={<IconCircle icon={MessageSquare} variant="warning" size={72} />}
            title="This reply has gone"
            message="The office has removed it or passed it to someone else."
          >
            <Button label="Go back" variant="tinted" onPress={onBack} />
          </EmptyState>
        </ScrollView>
      </Screen>
    );
  }

  const { message, customer, todayVisit, otherMessages } = detail;
  const phone = getPhone(customer);
  return (
    <Screen>
      <StackHeader title="Reply" onBack={onBack} />
      <ScrollView contentContainerStyle={styles.content}>
        <Stack gap={SPACING.gap}>
          <MessageCard message={message} customer={customer} today={today} />
          {customer && (
            <CustomerLinks
              customer={customer}
              todayVisit={todayVisit}
              onOpenVisit={onOpenVisit}
              onOpenPayments={onOpenPayments}
            />
          )}
        </Stack>
        {otherMessages.length > 0 && (
          <OtherMessages messages={otherMessages} today={today} onOpenMessage={onOpenMessage} />
        )}
      </ScrollView>
      <ActionBar>
        {phone ? (
          <ButtonRow>
            <Button
              label="Call"
              icon={Phone}
              variant="tinted"
              size="large"
              onPress={() => onCall(phone)}
            />
            <Button
              label="Text back"
              icon={MessageSquare}
              size="large"
              onPress={() => onText(phone)}
            />
          </ButtonRow>
        ) : (
          <Notice
            variant="neutral"
            message="No phone number, so you can’t text or call. Ask the office to add it."
          />
        )}
      </ActionBar>
    </Screen>
  );
}
