import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useNavigationToast } from '../hooks/useNavigationToast';
import { useServices } from '../services/ServicesContext';
import type { PushMessage } from '../services/vendors';
import { useSyncEngine } from '../sync/contexts';
import { loadPushTarget } from '../sync/push/loadPushTarget';
import { getCustomerName } from '../utils/customers';
import { getExcerpt, joinDetails } from '../utils/text';
import type { StackScreenProps } from './routes';

/** Shows each push message as a toast that opens its job or message. */
export function usePushToasts(): void {
  const navigation = useNavigation<StackScreenProps<'Tabs'>['navigation']>();
  const engine = useSyncEngine();
  const { pushGateway } = useServices();
  const showNavigationToast = useNavigationToast();

  useEffect(() => {
    let isSubscribed = true;

    /** Pushes a screen, so that Back returns to whatever the toast interrupted. */
    function openTarget({ type, id }: PushMessage['target']): void {
      if (type === 'job') {
        navigation.push('JobDetail', { jobId: id });
      } else {
        navigation.push('MessageDetail', { messageId: id });
      }
    }

    const unsubscribe = pushGateway?.onMessage(async ({ title, target }) => {
      const loadedTarget = await loadPushTarget(engine, target);
      if (loadedTarget && isSubscribed) {
        showNavigationToast(
          {
            variant: 'primary',
            title: joinDetails([title, getCustomerName(loadedTarget.customer)]),
            message: getExcerpt(loadedTarget.text),
          },
          () => openTarget(target),
        );
      }
    });

    return () => {
      isSubscribed = false;
      unsubscribe?.();
    };
  }, [engine, navigation, pushGateway, showNavigationToast]);
}
