import { MAX_TOKENS_PER_KIND } from '../constants/rules';
import type { AppSelection } from '../types/screenTime';
import { formatCount } from '../utils/format';

type SelectionCounts = Omit<AppSelection, 'selectionToken'>;

export type SelectionProblem =
  'empty' | 'tooManyApps' | 'tooManyCategories' | 'tooManyWebDomains';

export const EMPTY_SELECTION = {
  selectionToken: null,
  appCount: 0,
  categoryCount: 0,
  webDomainCount: 0,
};

export function findSelectionProblem({
  appCount,
  categoryCount,
  webDomainCount,
}: SelectionCounts): SelectionProblem | null {
  if (appCount + categoryCount + webDomainCount === 0) {
    return 'empty';
  }
  if (appCount > MAX_TOKENS_PER_KIND) {
    return 'tooManyApps';
  }
  if (categoryCount > MAX_TOKENS_PER_KIND) {
    return 'tooManyCategories';
  }
  return webDomainCount > MAX_TOKENS_PER_KIND ? 'tooManyWebDomains' : null;
}

/** Lists the kinds that are present: "3 apps", "1 category, 2 websites" or "None". */
export function describeSelection({
  appCount,
  categoryCount,
  webDomainCount,
}: SelectionCounts): string {
  const parts = [
    appCount > 0 && formatCount(appCount, 'app'),
    categoryCount > 0 && formatCount(categoryCount, 'category', 'categories'),
    webDomainCount > 0 && formatCount(webDomainCount, 'website'),
  ];
  return parts.filter(Boolean).join(', ') || 'None';
}
