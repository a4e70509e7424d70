import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  fetchStandInStatus,
  setStandInMode,
  type ApiMode,
  type StandInStatus,
} from '../simulator/standInControl';
import { ChoiceGroup, type Choice } from './controls';
import { PanelText } from './PanelText';
import { usePanelPalette } from './usePanelPalette';

const POLL_INTERVAL_MS = 1000;
const MAX_LISTED_REQUEST_COUNT = 20;

const MODE_CHOICES: Choice<ApiMode>[] = [
  { value: 'current', label: 'Same version' },
  { value: 'updateAvailable', label: 'Newer version' },
  { value: 'hang', label: 'Hang' },
  { value: 'error', label: 'HTTP 500' },
  { value: 'malformed', label: 'Malformed' },
];

function RequestList({ requests }: Pick<StandInStatus, 'requests'>) {
  const palette = usePanelPalette();
  const newestRequests = requests.slice(-MAX_LISTED_REQUEST_COUNT).reverse();
  return (
    <View style={styles.requests}>
      <PanelText variant="label">
        Requests received: {requests.length}
      </PanelText>
      {newestRequests.map(({ method, url, body }, index) => (
        <View
          key={requests.length - index}
          testID="panel-request"
          style={[styles.request, { backgroundColor: palette.background }]}
        >
          <PanelText variant="button">
            {method} {url}
          </PanelText>
          {body !== '' && (
            <PanelText variant="hint" numberOfLines={3} selectable>
              {body}
            </PanelText>
          )}
        </View>
      ))}
    </View>
  );
}

export function StandInControls({ standInUrl }: { standInUrl: string }) {
  const [status, setStatus] = useState<StandInStatus | null>(null);
  const showStatus = useCallback(
    (request: Promise<StandInStatus>) =>
      request.then(setStatus, () => setStatus(null)),
    [],
  );

  useEffect(() => {
    const refreshStatus = () => showStatus(fetchStandInStatus(standInUrl));
    refreshStatus();
    const intervalId = setInterval(refreshStatus, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [standInUrl, showStatus]);

  return (
    <>
      <ChoiceGroup
        title="Stand-in reply"
        hint="Quit and open Tilmorrow to repeat its version check."
        choices={MODE_CHOICES}
        selectedValue={status?.mode}
        testIDPrefix="panel-api-mode"
        onSelect={mode => showStatus(setStandInMode(standInUrl, mode))}
      />
      {status ? (
        <RequestList requests={status.requests} />
      ) : (
        <PanelText variant="hint">
          Waiting for the stand-in. If the preview was restarted, reload this
          page.
        </PanelText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  requests: { gap: 6 },
  request: { paddingHorizontal: 12, paddingVertical: 8, borderRadius: 12 },
});
