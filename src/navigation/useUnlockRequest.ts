import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import {
  selectIsUnlockRequestPending,
  unlockRequestHandled,
} from '../redux/slices/sessionSlice';
import type { RootNavigation } from './routes';

/** Opens Ask for Time when the user asked for it on the pause screen. */
export function useUnlockRequest(): void {
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const isPending = useAppSelector(selectIsUnlockRequestPending);

  useEffect(() => {
    if (isPending) {
      dispatch(unlockRequestHandled());
      navigation.navigate('AskForTime');
    }
  }, [dispatch, isPending, navigation]);
}
