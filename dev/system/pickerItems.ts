import Bot from 'lucide-react-native/icons/bot';
import Feather from 'lucide-react-native/icons/feather';
import Globe from 'lucide-react-native/icons/globe';
import Layers from 'lucide-react-native/icons/layers';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { AppSelection } from '../../src/types/screenTime';
import type { AppArtwork } from './AppIcon';

export interface PickerItem extends AppArtwork {
  id: string;
  name: string;
}

// The real picker also encodes an empty selection as a non-empty token.
const EMPTY_SELECTION_TOKEN = 'empty';
const TOO_MANY_APP_COUNT = 51;

export const CHAT_APP: PickerItem = {
  id: 'app-1',
  name: 'Natterwick',
  Icon: MessageCircle,
  color: '#7C4DEB',
};

export const TOO_MANY_APPS: PickerItem = {
  id: 'too-many',
  name: `${TOO_MANY_APP_COUNT} other apps`,
  Icon: Layers,
  color: '#8E8E93',
};

export const PICKER_SECTIONS: { title: string; items: PickerItem[] }[] = [
  {
    title: 'Apps',
    items: [
      CHAT_APP,
      { id: 'app-2', name: 'Ponderloop', Icon: Sparkles, color: '#F0722B' },
      { id: 'app-3', name: 'Quillmoth', Icon: Feather, color: '#0FA3B1' },
      { id: 'app-4', name: 'Mumblekin', Icon: Bot, color: '#E8457C' },
    ],
  },
  {
    title: 'Categories',
    items: [
      {
        id: 'category-1',
        name: 'Productivity & Finance',
        Icon: Send,
        color: '#2F8CF4',
      },
    ],
  },
  {
    title: 'Websites',
    items: [
      {
        id: 'website-1',
        name: 'natterwick.example',
        Icon: Globe,
        color: '#64748B',
      },
      {
        id: 'website-2',
        name: 'ponderloop.example',
        Icon: Globe,
        color: '#64748B',
      },
    ],
  },
];

export function parseSelectionToken(selectionToken: string | null): string[] {
  return selectionToken === null || selectionToken === EMPTY_SELECTION_TOKEN
    ? []
    : selectionToken.split(',');
}

export function createSelection(itemIds: string[]): AppSelection {
  const countItems = (idPrefix: string) =>
    itemIds.filter(id => id.startsWith(idPrefix)).length;
  const otherAppCount = itemIds.includes(TOO_MANY_APPS.id)
    ? TOO_MANY_APP_COUNT
    : 0;
  return {
    selectionToken: [...itemIds].sort().join(',') || EMPTY_SELECTION_TOKEN,
    appCount: countItems('app-') + otherAppCount,
    categoryCount: countItems('category-'),
    webDomainCount: countItems('website-'),
  };
}
