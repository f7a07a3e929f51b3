import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { FLOATING_SHADOW, SPACING } from '../../theme';
import { TOAST_TYPE, type ToastOptions } from '../../utils/toast';
import Card from './Card';
import IconCircle from './IconCircle';
import ListRow from './ListRow';

const ICONS = { success: Check, danger: CircleAlert, primary: Bell };

function renderToast({ props, isVisible, hide }: ToastConfigParams<ToastOptions>): ReactElement {
  function handlePress(): void {
    hide();
    props.onPress?.();
  }

  return (
    <Card variant="flush" role="status" aria-hidden={!isVisible} style={styles.toast}>
      <ListRow
        title={props.title}
        subtitle={props.message}
        leading={<IconCircle icon={ICONS[props.variant]} variant={props.variant} size={36} />}
        onPress={handlePress}
      />
    </Card>
  );
}

const TOAST_CONFIG: ToastConfig = { [TOAST_TYPE]: renderToast };

/** Displays what showToast requests. */
export default function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING.controlGap} />;
}

const styles = StyleSheet.create({
  toast: { alignSelf: 'stretch', marginHorizontal: SPACING.page, boxShadow: FLOATING_SHADOW },
});
