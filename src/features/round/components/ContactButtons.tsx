import MessageSquare from 'lucide-react-native/icons/message-square';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import CallButton from '../../../components/CallButton';
import { Button, IconButton, Stack, Text } from '../../../components/ui';
import type { Customer } from '../../../domain/documents';
import { useExternalApps } from '../../../hooks/useExternalApps';
import { SIZES, SPACING } from '../../../theme';
import {
  getCoordinates,
  getCustomerName,
  getNavigationDisabledReason,
  getPhone,
} from '../../../utils/customers';

export default function ContactButtons({ customer }: { customer: Customer }): ReactElement {
  const { openDirections, openSms } = useExternalApps();
  const name = getCustomerName(customer);
  const phone = getPhone(customer);
  const coordinates = getCoordinates(customer);
  const disabledReason = getNavigationDisabledReason(customer);

  return (
    <Stack gap={SPACING.controlGap}>
      <Stack direction="row" gap={SPACING.controlGap}>
        <Stack isFlexible>
          <Button
            label="Navigate"
            icon={Navigation}
            variant="tinted"
            isDisabled={disabledReason !== null}
            onPress={() => coordinates && openDirections(coordinates)}
          />
        </Stack>
        {phone ? (
          <>
            <CallButton name={name} phone={phone} />
            <IconButton
              icon={MessageSquare}
              label={`Text ${name}`}
              variant="tinted"
              size={SIZES.button}
              onPress={() => openSms(phone)}
            />
          </>
        ) : null}
      </Stack>
      {disabledReason ? <Text variant="secondary">{disabledReason}</Text> : null}
    </Stack>
  );
}
