import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Calculator from 'lucide-react-native/icons/calculator';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import Compass from 'lucide-react-native/icons/compass';
import Crown from 'lucide-react-native/icons/crown';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Globe from 'lucide-react-native/icons/globe';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Info from 'lucide-react-native/icons/info';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Luggage from 'lucide-react-native/icons/luggage';
import Mail from 'lucide-react-native/icons/mail';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import Tag from 'lucide-react-native/icons/tag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import Utensils from 'lucide-react-native/icons/utensils';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wind from 'lucide-react-native/icons/wind';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';

// Imported one by one, because Metro would otherwise bundle the whole set.
export const ICONS = {
  add: Plus,
  alert: TriangleAlert,
  arrowUp: ArrowUp,
  back: ChevronLeft,
  bell: Bell,
  bellOff: BellOff,
  block: Ban,
  calculator: Calculator,
  calendar: CalendarDays,
  calendarAdd: CalendarPlus,
  camera: Camera,
  chat: MessageCircle,
  check: Check,
  clock: Clock,
  close: X,
  compass: Compass,
  delete: Trash2,
  download: Download,
  edit: Pencil,
  expand: ChevronDown,
  experience: Sailboat,
  filter: SlidersHorizontal,
  flag: Flag,
  forward: ChevronRight,
  globe: Globe,
  info: Info,
  list: List,
  locate: LocateFixed,
  lock: Lock,
  lodging: BedDouble,
  mail: Mail,
  map: MapIcon,
  more: Ellipsis,
  moveEnd: ArrowRightToLine,
  moveStart: ArrowLeftToLine,
  offline: WifiOff,
  phone: Phone,
  pin: MapPin,
  play: Play,
  plus: Crown,
  repair: Wrench,
  restaurant: Utensils,
  rider: UserRound,
  riderAdd: UserRoundPlus,
  riders: UsersRound,
  school: GraduationCap,
  search: Search,
  share: Share,
  shield: ShieldCheck,
  shop: Store,
  signOut: LogOut,
  star: Star,
  sunrise: Sunrise,
  sunset: Sunset,
  tag: Tag,
  trip: Luggage,
  undo: Undo2,
  verified: BadgeCheck,
  wind: Wind,
};
export type IconName = keyof typeof ICONS;
