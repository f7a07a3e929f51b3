import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import type { PaymentMethod } from '../../domain/documents';

interface MethodAppearance {
  label: string;
  shortLabel: string;
  icon: LucideIcon;
}

export const PAYMENT_METHODS: Record<PaymentMethod, MethodAppearance> = {
  cash: { label: 'Cash', shortLabel: 'Cash', icon: Banknote },
  transfer: { label: 'Bank transfer', shortLabel: 'Transfer', icon: Landmark },
  card: { label: 'Card', shortLabel: 'Card', icon: CreditCard },
};
