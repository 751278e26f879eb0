import type { LucideIcon } from 'lucide-react-native';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Globe from 'lucide-react-native/icons/globe';
import ScanText from 'lucide-react-native/icons/scan-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Timer from 'lucide-react-native/icons/timer';
import type { StepType } from '../../domain/workflows/step';

export const STEP_ICONS: Record<StepType, LucideIcon> = {
  openUrl: Globe,
  extractText: ScanText,
  summarize: Sparkles,
  addBookmark: BookmarkPlus,
  wait: Timer,
};
