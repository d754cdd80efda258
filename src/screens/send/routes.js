import RecipientScreen from './recipient-screen';
import SendAmountScreen from './send-amount-screen';

export default { Send: RecipientScreen, SendAmount: SendAmountScreen };
