import { t } from '@lingui/core/macro';
import Banknote from 'lucide-react-native/icons/banknote';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Clock from 'lucide-react-native/icons/clock';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Gift from 'lucide-react-native/icons/gift';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Package from 'lucide-react-native/icons/package';
import QrCode from 'lucide-react-native/icons/qr-code';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Router from 'lucide-react-native/icons/router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Star from 'lucide-react-native/icons/star';
import Ticket from 'lucide-react-native/icons/ticket';
import Tickets from 'lucide-react-native/icons/tickets';
import Trophy from 'lucide-react-native/icons/trophy';
import Tv from 'lucide-react-native/icons/tv';
import UserRound from 'lucide-react-native/icons/user-round';
import Wifi from 'lucide-react-native/icons/wifi';

/** The services that Search finds. `keywords` holds the users' own words, in French and English. */
export const SERVICES = [
  {
    route: 'Send',
    icon: SendHorizontal,
    getLabel: () => t`Send money`,
    keywords: 'envoyer envoi transférer transfert argent send transfer money',
  },
  {
    route: 'Scan',
    icon: ScanLine,
    getLabel: () => t`Scan to pay`,
    keywords:
      'scanner payer paiement marchand commerçant caisse qr code scan pay merchant checkout',
  },
  {
    route: 'Receive',
    icon: QrCode,
    getLabel: () => t`My QR code`,
    keywords: 'recevoir encaisser argent qr code receive money',
  },
  {
    route: 'RequestPayer',
    icon: HandCoins,
    getLabel: () => t`Request money`,
    keywords: 'demander réclamer argent request ask money',
  },
  {
    route: 'MoneyRequests',
    icon: ListChecks,
    getLabel: () => t`My requests`,
    keywords: 'demandes renvoi requests return',
  },
  {
    route: 'Billers',
    icon: ReceiptText,
    getLabel: () => t`Pay a bill`,
    keywords:
      'payer factures eau courant électricité compteur école scolarité santé carburant essence pay bills water electricity power meter school health fuel',
  },
  {
    route: 'FinancialServices',
    icon: Landmark,
    getLabel: () => t`Top up my wallet`,
    keywords:
      'recharger alimenter portefeuille banque virement dépôt déposer espèces argent agent services financiers top up wallet bank deposit cash money financial',
  },
  {
    route: 'Loan',
    icon: Banknote,
    getLabel: () => t`Loan`,
    keywords:
      'prêt emprunter avance crédit rembourser remboursement dette argent loan borrow repay money',
  },
  {
    route: 'History',
    icon: Clock,
    getLabel: () => t`History`,
    keywords:
      'historique reçus relevé opérations dépenses erreur annuler history receipts statement transactions spending mistake',
  },
  {
    route: 'Passes',
    icon: Wifi,
    getLabel: () => t`Buy a pass`,
    keywords:
      'acheter pass forfaits internet connexion data mégas gigas appels minutes sms illimité roaming promotion buy bundle plan calls unlimited',
  },
  {
    route: 'TopUp',
    icon: Smartphone,
    getLabel: () => t`Top up airtime`,
    keywords: 'acheter recharger rechargement crédit unités buy top up airtime credit units',
  },
  {
    route: 'LineTransfer',
    icon: Gift,
    getLabel: () => t`Transfer airtime or data`,
    keywords:
      'transférer transfert envoyer offrir crédit unités internet mégas send gift airtime credit units data',
  },
  {
    route: 'Consumption',
    icon: ChartColumn,
    getLabel: () => t`My usage`,
    keywords: 'consommation suivi appels sms internet usage consumption calls',
  },
  {
    route: 'Invoice',
    icon: Router,
    getLabel: () => t`Landline or fiber invoice`,
    keywords: 'payer factures fibre fixe box wifi internet maison pay bills fiber landline home',
  },
  {
    route: 'Events',
    icon: Ticket,
    getLabel: () => t`Events`,
    keywords: 'événements concerts spectacles festivals billets billetterie events shows tickets',
  },
  { route: 'MyTickets', icon: Tickets, getLabel: () => t`My tickets`, keywords: 'billets tickets' },
  {
    route: 'Ecards',
    icon: Gamepad2,
    getLabel: () => t`Games & e-cards`,
    keywords: 'jeux e-cartes cadeaux games gaming e-cards gift',
  },
  {
    route: 'MyCodes',
    icon: KeyRound,
    getLabel: () => t`My codes`,
    keywords: 'codes e-cartes e-cards',
  },
  {
    route: 'Scores',
    icon: Trophy,
    getLabel: () => t`Live scores`,
    keywords: 'scores football matchs résultats sport direct soccer matches results live',
  },
  {
    route: 'Store',
    icon: ShoppingBag,
    getLabel: () => t`Store`,
    keywords:
      'boutique téléphones portables smartphones tablettes box fibre accessoires store shop phones tablets fiber accessories',
  },
  {
    route: 'MyOrders',
    icon: Package,
    getLabel: () => t`My orders`,
    keywords: 'commandes livraison colis orders delivery parcel',
  },
  {
    route: 'Lifestyle',
    icon: Newspaper,
    getLabel: () => t`Lifestyle`,
    keywords: 'actualités infos musique cuisine recettes news music cooking recipes',
  },
  {
    route: 'Tv',
    icon: Tv,
    getLabel: () => t`TV & VOD`,
    keywords:
      'tv télévision vod films séries chaînes réabonnement abonnement streaming movies channels subscription',
  },
  {
    route: 'Profile',
    icon: UserRound,
    getLabel: () => t`Profile and help`,
    keywords:
      'profil compte paramètres langue code secret empreinte aide assistance déconnexion profile account settings language pin fingerprint help support sign out',
  },
  {
    route: 'Favorites',
    icon: Star,
    getLabel: () => t`Favourites`,
    keywords: 'favoris contacts favourites favorites',
  },
];
