import ArrowUp from "lucide-react-native/icons/arrow-up"
import Bell from "lucide-react-native/icons/bell"
import BookA from "lucide-react-native/icons/book-a"
import BookOpen from "lucide-react-native/icons/book-open"
import Calendar from "lucide-react-native/icons/calendar"
import CalendarCheck from "lucide-react-native/icons/calendar-check"
import CalendarDays from "lucide-react-native/icons/calendar-days"
import CalendarPlus from "lucide-react-native/icons/calendar-plus"
import Check from "lucide-react-native/icons/check"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import Circle from "lucide-react-native/icons/circle"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import CircleCheck from "lucide-react-native/icons/circle-check"
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark"
import Copy from "lucide-react-native/icons/copy"
import ExternalLink from "lucide-react-native/icons/external-link"
import FastForward from "lucide-react-native/icons/fast-forward"
import Flag from "lucide-react-native/icons/flag"
import GraduationCap from "lucide-react-native/icons/graduation-cap"
import Headset from "lucide-react-native/icons/headset"
import ImagePlus from "lucide-react-native/icons/image-plus"
import Inbox from "lucide-react-native/icons/inbox"
import KeyRound from "lucide-react-native/icons/key-round"
import Languages from "lucide-react-native/icons/languages"
import Layers from "lucide-react-native/icons/layers"
import LayoutGrid from "lucide-react-native/icons/layout-grid"
import LogOut from "lucide-react-native/icons/log-out"
import MessageCircle from "lucide-react-native/icons/message-circle"
import Mic from "lucide-react-native/icons/mic"
import MicOff from "lucide-react-native/icons/mic-off"
import Pencil from "lucide-react-native/icons/pencil"
import PhoneOff from "lucide-react-native/icons/phone-off"
import Plus from "lucide-react-native/icons/plus"
import RotateCcw from "lucide-react-native/icons/rotate-ccw"
import Search from "lucide-react-native/icons/search"
import Settings from "lucide-react-native/icons/settings"
import Snail from "lucide-react-native/icons/snail"
import Star from "lucide-react-native/icons/star"
import SunMoon from "lucide-react-native/icons/sun-moon"
import SwitchCamera from "lucide-react-native/icons/switch-camera"
import Ticket from "lucide-react-native/icons/ticket"
import Trash from "lucide-react-native/icons/trash"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import User from "lucide-react-native/icons/user"
import Users from "lucide-react-native/icons/users"
import Video from "lucide-react-native/icons/video"
import VideoOff from "lucide-react-native/icons/video-off"
import Volume1 from "lucide-react-native/icons/volume-1"
import Volume2 from "lucide-react-native/icons/volume-2"
import WifiOff from "lucide-react-native/icons/wifi-off"
import X from "lucide-react-native/icons/x"

/** Imported one by one, since the package's index would add 2.6 MB to the app. */
export const ICONS = {
  ArrowUp,
  Bell,
  BookA,
  BookOpen,
  Calendar,
  CalendarCheck,
  CalendarDays,
  CalendarPlus,
  Check,
  ChevronDown,
  ChevronLeft,
  ChevronRight,
  Circle,
  CircleAlert,
  CircleCheck,
  CircleQuestionMark,
  Copy,
  ExternalLink,
  FastForward,
  Flag,
  GraduationCap,
  Headset,
  ImagePlus,
  Inbox,
  KeyRound,
  Languages,
  Layers,
  LayoutGrid,
  LogOut,
  MessageCircle,
  Mic,
  MicOff,
  Pencil,
  PhoneOff,
  Plus,
  RotateCcw,
  Search,
  Settings,
  Snail,
  Star,
  SunMoon,
  SwitchCamera,
  Ticket,
  Trash,
  TriangleAlert,
  User,
  Users,
  Video,
  VideoOff,
  Volume1,
  Volume2,
  WifiOff,
  X,
}
