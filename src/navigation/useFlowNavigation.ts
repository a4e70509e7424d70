import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../redux/hooks';
import { selectSettings } from '../redux/slices/dataSlice';
import type { RootNavigation } from './routes';

/** The transitions whose destination depends on how far set-up has come. */
export function useFlowNavigation() {
  const navigation = useNavigation<RootNavigation>();
  const { authStatus, selectionToken } = useAppSelector(selectSettings);

  function openPickApps() {
    navigation.navigate(authStatus === 'approved' ? 'PickApps' : 'Permission');
  }

  function openSetLimit() {
    if (selectionToken === null) {
      openPickApps();
    } else {
      navigation.navigate('SetLimit');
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
