import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Eraser from 'lucide-react-native/icons/eraser';
import Flag from 'lucide-react-native/icons/flag';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scale from 'lucide-react-native/icons/scale';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserCheck from 'lucide-react-native/icons/user-check';

import type { CaseKind, ModerationActionType } from '@/shared/api';
import type { Tone } from '@/shared/theme';

interface Appearance {
  icon: LucideIcon;
  tone: Tone;
}

export const CASE_APPEARANCE: Record<CaseKind, Appearance> = {
  abuse: { icon: Flag, tone: 'error' },
  dispute: { icon: Scale, tone: 'primary' },
  start_failure: { icon: TriangleAlert, tone: 'warning' },
};

/** The tone `error` marks an action as destructive. */
export const ACTION_APPEARANCE: Record<ModerationActionType, Appearance> = {
  dismiss_case: { icon: Check, tone: 'neutral' },
  dismiss_flag: { icon: Check, tone: 'neutral' },
  suspend: { icon: Ban, tone: 'error' },
  unsuspend: { icon: UserCheck, tone: 'success' },
  reinstate: { icon: RotateCcw, tone: 'success' },
  uphold_dispute: { icon: CircleX, tone: 'error' },
  reject_dispute: { icon: CircleCheck, tone: 'success' },
  confirm_start_failure: { icon: CircleCheck, tone: 'success' },
  remove_content: { icon: Eraser, tone: 'error' },
  archive_app: { icon: Archive, tone: 'error' },
};
