import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { NoticeContent } from '../../components/Notice';
import { MAX_TOKENS_PER_KIND } from '../../constants/rules';
import type { SelectionProblem } from '../../domain/selection';

export type PickerNoticeKind = SelectionProblem | 'cancelled' | 'pickerFailed';

function buildErrorNotice(title: string, message: string): NoticeContent {
  return { icon: CircleAlert, tone: 'error', title, message };
}

function buildTooManyNotice(kind: string): NoticeContent {
  return buildErrorNotice(
    `Pick at most ${MAX_TOKENS_PER_KIND} ${kind}`,
    'Your iPhone cannot pause more. Untick a few; the rest stay ticked.',
  );
}

export const PICKER_NOTICES: Record<PickerNoticeKind, NoticeContent> = {
  empty: buildErrorNotice(
    'Pick at least one app',
    'A category or a website works too.',
  ),
  tooManyApps: buildTooManyNotice('apps'),
  tooManyCategories: buildTooManyNotice('categories'),
  tooManyWebDomains: buildTooManyNotice('websites'),
  pickerFailed: buildErrorNotice('The list did not open', 'Please try again.'),
  cancelled: {
    icon: Info,
    tone: 'neutral',
    message: 'You closed the list, so nothing changed.',
  },
};
