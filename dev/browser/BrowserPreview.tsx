import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PanelOverlay } from '../panel/PanelOverlay';
import { SimulatorPanel } from '../panel/SimulatorPanel';
import {
  findPhoneModel,
  PHONE_MODELS,
  type PhoneModel,
} from '../simulator/phoneModels';
import { useSimulatorState } from '../simulator/SimulatorContext';
import { PhoneScreen } from './PhoneScreen';

const MIN_FRAMED_WINDOW_WIDTH = 780;
const BEZEL_WIDTH = 11;
const PAGE_MARGIN = 16;
const PANEL_WIDTH = 400;
const PANEL_GAP = 40;

/** Scales with a transform, which `onLayout` ignores, so the app still measures the model's size. */
function createFrameStyles(
  model: PhoneModel,
  windowWidth: number,
  windowHeight: number,
) {
  const width = model.width + 2 * BEZEL_WIDTH;
  const height = model.height + 2 * BEZEL_WIDTH;
  const scale = Math.min(
    1,
    (windowHeight - 2 * PAGE_MARGIN) / height,
    (windowWidth - 2 * PAGE_MARGIN - PANEL_GAP - PANEL_WIDTH) / width,
  );
  return {
    bounds: { width: width * scale, height: height * scale },
    bezel: [
      styles.bezel,
      {
        width,
        height,
        borderRadius: model.cornerRadius + BEZEL_WIDTH,
        transform: [{ scale }],
      },
    ],
  };
}

/** Both layouts render the same tree, so that resizing the window does not remount the app. */
export function BrowserPreview() {
  const { width, height } = useWindowDimensions();
  const phoneModelId = useSimulatorState(state => state.phoneModelId);
  const hasFrame = width >= MIN_FRAMED_WINDOW_WIDTH;
  const model = hasFrame
    ? PHONE_MODELS[phoneModelId]
    : { ...findPhoneModel(height), width, height, cornerRadius: 0 };
  const frameStyles = hasFrame ? createFrameStyles(model, width, height) : null;

  return (
    <View style={styles.page}>
      <View style={frameStyles?.bounds}>
        <View style={frameStyles?.bezel}>
          <PhoneScreen model={model}>
            {!hasFrame && (
              <PanelOverlay
                toggleStyle={[styles.toggle, { height: model.topInset }]}
              />
            )}
          </PhoneScreen>
        </View>
      </View>
      {hasFrame && (
        <View style={[styles.panel, { height: height - 2 * PAGE_MARGIN }]}>
          <SimulatorPanel hasFrame />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: PANEL_GAP,
  },
  bezel: {
    padding: BEZEL_WIDTH,
    backgroundColor: '#050505',
    boxShadow: '0 0 0 2px #4A504D, 0 24px 60px rgba(0, 0, 0, 0.25)',
    transformOrigin: 'top left',
  },
  toggle: { top: 0, alignSelf: 'center' },
  panel: { width: PANEL_WIDTH, maxHeight: 700 },
});
