import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useAppSelector } from '../redux/hooks';
import { selectHasAccess } from '../redux/slices/dataSlice';
import { useFlowNavigation } from './useFlowNavigation';

/** Returns to Home on revocation, which voids the selection token that the screen holds. */
export function useRequiredAccess(): void {
  const hasAccess = useAppSelector(selectHasAccess);
  const isFocused = useIsFocused();
  const { returnToHome } = useFlowNavigation();
  const leaveScreen = useEffectEvent(returnToHome);

  useEffect(() => {
    if (isFocused && !hasAccess) {
      leaveScreen();
    }
  }, [hasAccess, isFocused]);
}
