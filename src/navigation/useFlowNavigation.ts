import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../redux/hooks';
import { selectHasAccess, selectHasSelection } from '../redux/slices/dataSlice';
import type { RootNavigation } from './routes';

/** The transitions whose destination depends on how far set-up has come. */
export function useFlowNavigation() {
  const navigation = useNavigation<RootNavigation>();
  const hasAccess = useAppSelector(selectHasAccess);
  const hasSelection = useAppSelector(selectHasSelection);

  function openPickApps() {
    navigation.navigate(hasAccess ? 'PickApps' : 'Permission');
  }

  function openSetLimit() {
    if (hasSelection) {
      navigation.navigate('SetLimit');
    } else {
      openPickApps();
    }
  }

  function returnToHome() {
    if (navigation.getState().routes[0]?.name === 'Tabs') {
      navigation.popTo('Tabs', { screen: 'Home' });
    } else {
      navigation.reset({ routes: [{ name: 'Tabs' }] });
    }
  }

  return {
    navigate: navigation.navigate,
    openPickApps,
    openSetLimit,
    returnToHome,
  };
}
