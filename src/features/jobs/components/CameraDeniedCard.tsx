import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import {
  Button,
  ButtonRow,
  Card,
  IconCircle,
  Stack,
  Text,
  useAnnouncement,
} from '../../../components/ui';

const TITLE = 'The camera is turned off';

interface CameraDeniedCardProps {
  isGalleryOpen: boolean;
  onOpenSettings: () => unknown;
  onOpenGallery: () => unknown;
}

export default function CameraDeniedCard({
  isGalleryOpen,
  onOpenSettings,
  onOpenGallery,
}: CameraDeniedCardProps): ReactElement {
  useAnnouncement(TITLE);
  return (
    <Card>
      <Stack align="center" gap={6}>
        <IconCircle icon={CameraOff} variant="warning" size={48} />
        <Text variant="rowTitle" align="center">
          {TITLE}
        </Text>
        <Text variant="secondary" align="center">
          Allow it in your phone’s settings to take photos. You can still submit your notes.
        </Text>
      </Stack>
      <ButtonRow>
        <Button label="Open settings" variant="tinted" onPress={onOpenSettings} />
        <Button
          label="From gallery"
          variant="outlined"
          isLoading={isGalleryOpen}
          onPress={onOpenGallery}
        />
      </ButtonRow>
    </Card>
  );
}
