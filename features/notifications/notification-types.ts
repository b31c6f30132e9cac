import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bug from 'lucide-react-native/icons/bug';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Coins from 'lucide-react-native/icons/coins';
import Compass from 'lucide-react-native/icons/compass';
import Download from 'lucide-react-native/icons/download';
import Flag from 'lucide-react-native/icons/flag';
import Handshake from 'lucide-react-native/icons/handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import PenLine from 'lucide-react-native/icons/pen-line';
import Repeat from 'lucide-react-native/icons/repeat';
import Rocket from 'lucide-react-native/icons/rocket';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scale from 'lucide-react-native/icons/scale';
import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wrench from 'lucide-react-native/icons/wrench';

import type { NotificationType } from '@/shared/api';
import type { Tone } from '@/shared/theme';

import type { Destination } from './destinations';

interface NotificationTypeDefinition {
  icon: LucideIcon;
  tone: Tone;
  destination: Destination;
  /** Set when the notification's `amount` is a number of credits. */
  creditChange?: 'added' | 'removed';
}

/** Each type's title and sentence are under `types` in the `notifications` namespace. */
export const NOTIFICATION_TYPES: Record<NotificationType, NotificationTypeDefinition> = {
  handshake_received: { icon: Handshake, tone: 'primary', destination: 'handshake' },
  handshake_accepted: { icon: Handshake, tone: 'success', destination: 'handshake' },
  handshake_declined: { icon: Handshake, tone: 'neutral', destination: 'handshake' },
  handshake_expired: { icon: Hourglass, tone: 'neutral', destination: 'handshake' },
  app_registered: { icon: Compass, tone: 'primary', destination: 'app' },
  tester_joined: { icon: UserPlus, tone: 'success', destination: 'testers' },
  test_started: { icon: Rocket, tone: 'success', destination: 'ownApp' },
  test_completed: { icon: CalendarCheck, tone: 'success', destination: 'readiness' },
  estimate_reached: { icon: CalendarCheck, tone: 'success', destination: 'readiness' },
  assignment_completed: {
    icon: Trophy,
    tone: 'success',
    destination: 'assignment',
    creditChange: 'added',
  },
  opt_in_reminder: { icon: Hourglass, tone: 'warning', destination: 'setup' },
  assignment_flagged: { icon: Flag, tone: 'error', destination: 'assignment' },
  tester_flagged: { icon: Flag, tone: 'warning', destination: 'assignment' },
  tester_recovered: { icon: UserCheck, tone: 'success', destination: 'assignment' },
  assignment_dropped: {
    icon: CircleX,
    tone: 'error',
    destination: 'assignment',
    creditChange: 'removed',
  },
  assignment_ended: { icon: Archive, tone: 'neutral', destination: 'assignment' },
  tester_dropped: { icon: UserMinus, tone: 'error', destination: 'assignment' },
  assignment_reinstated: {
    icon: RotateCcw,
    tone: 'success',
    destination: 'assignment',
    creditChange: 'added',
  },
  reinstatement_refused: { icon: CircleX, tone: 'neutral', destination: 'assignment' },
  tester_count_low: { icon: TriangleAlert, tone: 'error', destination: 'ownApp' },
  installer_not_play: { icon: Download, tone: 'warning', destination: 'assignment' },
  tester_installer_not_play: { icon: Download, tone: 'warning', destination: 'assignment' },
  opt_in_recheck: { icon: ListChecks, tone: 'warning', destination: 'assignment' },
  stay_opted_in: { icon: Hourglass, tone: 'primary', destination: 'assignment' },
  app_approved: { icon: PartyPopper, tone: 'success', destination: 'assignment' },
  new_round_offered: { icon: RotateCcw, tone: 'primary', destination: 'assignment' },
  replacement_offered: { icon: Repeat, tone: 'primary', destination: 'offers' },
  replacement_requested: { icon: Repeat, tone: 'primary', destination: 'ownApp' },
  replacement_filled: { icon: UserPlus, tone: 'success', destination: 'ownApp' },
  report_received: { icon: Bug, tone: 'primary', destination: 'report' },
  report_fixed: { icon: Wrench, tone: 'success', destination: 'report' },
  report_verified: { icon: BadgeCheck, tone: 'success', destination: 'report' },
  report_reopened: { icon: Bug, tone: 'warning', destination: 'report' },
  retest_requested: { icon: Wrench, tone: 'primary', destination: 'report' },
  track_misconfigured: { icon: TriangleAlert, tone: 'error', destination: 'appReports' },
  message_received: { icon: MessageCircle, tone: 'primary', destination: 'thread' },
  dispute_decided: { icon: Scale, tone: 'neutral', destination: 'report' },
  start_failure_confirmed: { icon: Scale, tone: 'success', destination: 'assignment' },
  content_removed: { icon: ShieldAlert, tone: 'error', destination: 'help' },
  name_removed: { icon: ShieldAlert, tone: 'error', destination: 'editProfile' },
  app_content_removed: { icon: ShieldAlert, tone: 'error', destination: 'editApp' },
  report_removed: { icon: ShieldAlert, tone: 'error', destination: 'ownReports' },
  message_removed: { icon: ShieldAlert, tone: 'error', destination: 'thread' },
  app_archived_by_moderator: { icon: Archive, tone: 'error', destination: 'help' },
  draft_reminder: { icon: PenLine, tone: 'warning', destination: 'draft' },
  purchase_credited: {
    icon: Coins,
    tone: 'success',
    destination: 'credits',
    creditChange: 'added',
  },
  purchase_refunded: {
    icon: Coins,
    tone: 'neutral',
    destination: 'credits',
    creditChange: 'removed',
  },
  moderation_case_opened: { icon: Shield, tone: 'primary', destination: 'moderationCase' },
};
