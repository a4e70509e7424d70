import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserRound from 'lucide-react-native/icons/user-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { LucideIcon } from 'lucide-react-native';
import type { AuthorizationOutcome } from '../../redux/thunks/permissions';

export type AuthorizationProblem =
  Exclude<AuthorizationOutcome, 'approved'> | 'timedOut';

interface ProblemContent {
  icon: LucideIcon;
  title: string;
  lead: string;
  offersSettings: boolean;
}

export const AUTHORIZATION_PROBLEMS: Record<
  AuthorizationProblem,
  ProblemContent
> = {
  denied: {
    icon: ShieldOff,
    title: 'Access not allowed',
    lead: 'Without Screen Time access, Tilmorrow cannot pause anything. You can allow it now or later.',
    offersSettings: true,
  },
  networkError: {
    icon: WifiOff,
    title: 'Go online once',
    lead: 'Your iPhone needs a network to allow Screen Time access. After that, everything works offline.',
    offersSettings: false,
  },
  noPasscode: {
    icon: KeyRound,
    title: 'Set a passcode first',
    lead: 'Your iPhone confirms Screen Time access with its passcode. Add one in Settings, then come back.',
    offersSettings: true,
  },
  restricted: {
    icon: Ban,
    title: 'Access is restricted',
    lead: 'A restriction or a work or school profile on this iPhone keeps apps from using Screen Time.',
    offersSettings: true,
  },
  invalidAccount: {
    icon: UserRound,
    title: 'Sign in to iCloud first',
    lead: 'Screen Time access needs your own Apple Account on this iPhone. Tilmorrow never sees it.',
    offersSettings: true,
  },
  conflict: {
    icon: Ban,
    title: 'Another app manages this iPhone',
    lead: 'A parental control app already has Screen Time access, so your iPhone cannot give it to Tilmorrow.',
    offersSettings: true,
  },
  unavailable: {
    icon: CircleAlert,
    title: 'No answer yet',
    lead: 'Screen Time did not answer, which usually passes. If it keeps happening, restart your iPhone.',
    offersSettings: false,
  },
  timedOut: {
    icon: Hourglass,
    title: 'Still waiting for your iPhone',
    lead: 'If no question has appeared, you can ask again.',
    offersSettings: false,
  },
  saveFailed: {
    icon: HardDrive,
    title: 'Your answer was not saved',
    lead: 'Your iPhone could not save it. Free some storage, then ask again.',
    offersSettings: false,
  },
};
