import type { LucideIcon } from 'lucide-react-native';
import Bug from 'lucide-react-native/icons/bug';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Lightbulb from 'lucide-react-native/icons/lightbulb';

import type { BugReportStatus, BugReportType } from '@/shared/api';
import type { Tone } from '@/shared/theme';

export const TYPE_APPEARANCE: Record<BugReportType, { icon: LucideIcon; tone: Tone }> = {
  bug: { icon: Bug, tone: 'primary' },
  session_failed: { icon: CircleSlash, tone: 'error' },
  feedback: { icon: Lightbulb, tone: 'warning' },
};

export const STATUS_TONES: Record<BugReportStatus, Tone> = {
  open: 'warning',
  fixed: 'primary',
  verified: 'success',
  closed: 'neutral',
};
