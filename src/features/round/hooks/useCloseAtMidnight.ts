import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { CalendarDate } from '../../../domain/dates';
import { useAccountState } from '../../../store/accountStore';
import { showToast } from '../../../utils/toast';

/**
 * Returns to Today once `date` has ended, so that the new day's first visit never replaces the
 * current one. It waits for an open sheet, which may be charging a card.
 */
export function useCloseAtMidnight(date: CalendarDate, isSheetOpen: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const hasDateEnded = useAccountState(state => state.today !== date);

  useEffect(() => {
    if (hasDateEnded && isFocused && !isSheetOpen) {
      showToast({
        variant: 'primary',
        title: 'It’s a new day',
        message: 'Any stops you didn’t reach are kept on Today.',
      });
      navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    }
  }, [hasDateEnded, isFocused, isSheetOpen, navigation]);
}
