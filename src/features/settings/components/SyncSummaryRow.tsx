import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconCircle, Stack, Text } from '../../../components/ui';
import { SPACING, type StatusVariant } from '../../../theme';
import { formatCount } from '../../../utils/text';
import type { SyncSummary } from '../selectors';

interface SyncSummaryRowProps {
  summary: SyncSummary;
  isRetrying: boolean;
  onRetry: () => void;
}

interface SummaryContent {
  icon: LucideIcon;
  variant: StatusVariant;
  title: string;
  subtitle: string;
}

function getSummaryContent({ itemCount, isOnline, isCacheCurrent }: SyncSummary): SummaryContent {
  if (itemCount > 0) {
    return {
      icon: isOnline ? CloudUpload : CloudOff,
      variant: 'warning',
      title: `${formatCount(itemCount, 'update')} to send`,
      subtitle: isOnline ? 'Saved on this phone' : 'Saved until there’s signal',
    };
  }
  const title = 'Nothing to send';
  if (!isOnline) {
    return { icon: CloudOff, variant: 'warning', title, subtitle: 'No signal' };
  }
  return isCacheCurrent
    ? { icon: Check, variant: 'success', title, subtitle: 'You’re up to date' }
    : { icon: RefreshCw, variant: 'neutral', title, subtitle: 'Checking for changes' };
}

export default function SyncSummaryRow({
  summary,
  isRetrying,
  onRetry,
}: SyncSummaryRowProps): ReactElement {
  const { icon, variant, title, subtitle } = getSummaryContent(summary);
  return (
    <Stack direction="row" isWrapping style={styles.row}>
      <Stack direction="row" gap={SPACING.gap} style={styles.status}>
        <IconCircle icon={icon} variant={variant} />
        <Stack accessible aria-live="polite" gap={2} style={styles.text}>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="secondary">{subtitle}</Text>
        </Stack>
      </Stack>
      <Button
        label="Retry"
        icon={RefreshCw}
        variant="tinted"
        isLoading={isRetrying}
        onPress={onRetry}
        style={styles.button}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: SPACING.gap, paddingHorizontal: SPACING.page, paddingVertical: SPACING.gap },
  // The status takes the spare width. The button stretches only when it wraps to its own line.
  status: { flexGrow: 1000, flexShrink: 1 },
  button: { flexGrow: 1 },
  text: { flexShrink: 1 },
});
