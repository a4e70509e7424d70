import { useEffect, useEffectEvent, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectHasAccess } from '../../redux/slices/dataSlice';
import { requestAuthorization } from '../../redux/thunks/permissions';
import {
  AUTHORIZATION_PROBLEMS,
  type AuthorizationProblem,
} from './authorizationProblems';

const TIMEOUT_MS = 20_000;

/** A request that timed out stays pending, so a late answer still counts. */
export function useAuthorizationRequest(onApproved: () => void) {
  const dispatch = useAppDispatch();
  const hasAccess = useAppSelector(selectHasAccess);
  const [status, setStatus] = useState<
    'idle' | 'waiting' | AuthorizationProblem
  >('idle');

  useEffect(() => {
    if (status === 'waiting') {
      const timer = setTimeout(() => setStatus('timedOut'), TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [status]);

  function handleApproval() {
    setStatus('idle');
    onApproved();
  }

  // The user can also turn access on in the Settings app.
  const handleExternalApproval = useEffectEvent(handleApproval);
  useEffect(() => {
    if (hasAccess && status === 'denied') {
      handleExternalApproval();
    }
  }, [hasAccess, status]);

  async function sendRequest() {
    setStatus('waiting');
    const outcome = await dispatch(requestAuthorization());
    if (outcome === 'approved') {
      handleApproval();
    } else {
      setStatus(outcome);
    }
  }

  return {
    sendRequest,
    isWaiting: status === 'waiting',
    problem:
      status === 'idle' || status === 'waiting'
        ? null
        : AUTHORIZATION_PROBLEMS[status],
  };
}
