import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Rocket from 'lucide-react-native/icons/rocket';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';

import type { ReadinessCheckKind, ReadinessCheckStatus } from '@/shared/api';
import type { Tone } from '@/shared/theme';

export const CHECK_ICONS: Record<ReadinessCheckKind, LucideIcon> = {
  testers: Users,
  engagement: Activity,
  features: ListChecks,
  feedback: MessageSquare,
  updates: Rocket,
  fixes: Wrench,
};

export const STATUS_TONES: Record<ReadinessCheckStatus, Tone> = {
  met: 'success',
  pending: 'neutral',
  gap: 'warning',
};
