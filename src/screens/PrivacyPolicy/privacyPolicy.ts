import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { TextCardContent } from '../../components/TextCard';

/** Keep this text in step with docs/stored-data.md, docs/api.md and the privacy manifests. */
export const PRIVACY_POLICY: TextCardContent[] = [
  {
    icon: EyeOff,
    title: 'What Tilmorrow never sees',
    paragraphs: [
      'Which apps, categories or websites you pick, and anything you type or read in them. Your iPhone hands over only a sealed token and how many you picked.',
      'There is no account, no advertising, no analytics and no tracking.',
    ],
  },
  {
    icon: Smartphone,
    title: 'What is stored on this iPhone',
    paragraphs: [
      'Your limit and settings, the sealed token and its counts, and your current and best streak.',
      'For each day: the total minutes and the times they were counted, the limit, when you reached it, your extra windows and the outcome. Also the events listed in History, and when you last tapped “Ask for time” on the pause screen.',
      'Tilmorrow sends none of this anywhere. It is part of your own iPhone backups, if you make them.',
    ],
  },
  {
    icon: Clock,
    title: 'For how long',
    paragraphs: [
      'History keeps its newest 1,000 events. Everything else stays until you choose “Erase all data” in Settings or delete the app.',
    ],
  },
  {
    icon: Send,
    title: 'What leaves this iPhone',
    paragraphs: [
      'A crash report, when the app hits an error: the kind of error, where in the app’s code it happened, the app version and the iOS version. The error’s message is never sent. Our server writes the report to its log, with the time it arrived, and does not delete it automatically.',
      'An update check, once each time the app starts: the app version.',
      'Neither holds your apps, the token, your usage or an identifier. As with any internet request, our server sees your IP address. It holds the address in memory only, to limit repeated requests, and never logs it.',
      'If you share analytics with app developers in your iPhone’s settings, Apple may also send us its own crash reports.',
    ],
  },
];
