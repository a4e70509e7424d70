import Flame from 'lucide-react-native/icons/flame';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';

export function HowItWorks() {
  return (
    <ListSection title="How it works">
      <ListRow
        icon={Pause}
        tone="paused"
        label="A pause at your limit"
        description="It lasts until midnight"
      />
      <ListRow
        icon={Hourglass}
        tone="extra"
        label="More time if you need it"
        description="Ask for 15 or 30 more minutes"
      />
      <ListRow
        icon={Flame}
        label="A streak to keep"
        description="Each day under the limit adds one"
      />
    </ListSection>
  );
}
