import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { FailureSource } from '../types/failure';
import { Notice } from './Notice';

const MESSAGES: Record<FailureSource, string> = {
  storage: 'Your iPhone could not save this. Free some storage and try again.',
  screenTime: 'Screen Time did not accept this. Please try again.',
  app: 'Something went wrong. Please try again.',
};

export function FailureNotice({ failure }: { failure: FailureSource | null }) {
  return (
    failure && (
      <Notice icon={CircleAlert} tone="error" message={MESSAGES[failure]} />
    )
  );
}
