import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useExternalApps } from '../hooks/useExternalApps';
import { SIZES } from '../theme';
import { IconButton } from './ui';

interface CallButtonProps {
  name: string;
  phone: string;
}

export default function CallButton({ name, phone }: CallButtonProps): ReactElement {
  const { openDialer } = useExternalApps();
  return (
    <IconButton
      icon={Phone}
      label={`Call ${name}`}
      variant="tinted"
      size={SIZES.button}
      onPress={() => openDialer(phone)}
    />
  );
}
