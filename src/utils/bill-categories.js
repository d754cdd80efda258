import { t } from '@lingui/core/macro';
import Droplet from 'lucide-react-native/icons/droplet';
import Fuel from 'lucide-react-native/icons/fuel';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Phone from 'lucide-react-native/icons/phone';
import Router from 'lucide-react-native/icons/router';
import Ticket from 'lucide-react-native/icons/ticket';
import Tv from 'lucide-react-native/icons/tv';
import Zap from 'lucide-react-native/icons/zap';

/** The icon and label of each `category` of a biller and each `service` of an operator invoice. */
export const BILL_CATEGORIES = {
  water: { icon: Droplet, getLabel: () => t`Water` },
  electricity: { icon: Zap, getLabel: () => t`Electricity` },
  tv: { icon: Tv, getLabel: () => t`TV` },
  school: { icon: GraduationCap, getLabel: () => t`School` },
  health: { icon: HeartPulse, getLabel: () => t`Health` },
  fuel: { icon: Fuel, getLabel: () => t`Fuel` },
  tickets: { icon: Ticket, getLabel: () => t`Tickets` },
  fiber: { icon: Router, getLabel: () => t`Fiber` },
  landline: { icon: Phone, getLabel: () => t`Landline` },
};
