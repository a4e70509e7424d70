import Hourglass from 'lucide-react-native/icons/hourglass';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Timer from 'lucide-react-native/icons/timer';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Screen } from '../../components/Screen';
import { describeSelection } from '../../domain/selection';
import { useFlowNavigation } from '../../navigation/useFlowNavigation';
import { useAppSelector } from '../../redux/hooks';
import {
  selectBlockState,
  selectSettings,
  selectToday,
  selectTodayRecord,
} from '../../redux/slices/dataSlice';
import { formatDate, formatDuration } from '../../utils/format';
import { ExtraTimeControls } from './components/ExtraTimeControls';
import { HomeBanner } from './components/HomeBanner';
import { HowItWorks } from './components/HowItWorks';
import { NoAppsCard } from './components/NoAppsCard';
import { RemainingTime } from './components/RemainingTime';
import { StateBadge } from './components/StateBadge';
import { StreakCard } from './components/StreakCard';
import { UsageRing } from './components/UsageRing';
import { styles } from './HomeScreen.styles';

export function HomeScreen() {
  const { navigate, openPickApps, openSetLimit } = useFlowNavigation();
  const settings = useAppSelector(selectSettings);
  const today = useAppSelector(selectToday);
  const blockState = useAppSelector(selectBlockState);
  const usedMin = useAppSelector(selectTodayRecord)?.usedMin ?? 0;
  const limitMin = settings.dailyLimitMin;
  const tone =
    blockState === 'paused' || blockState === 'extra' ? blockState : 'accent';

  return (
    <Screen tone={tone} hasTabBar>
      <View>
        <AppText variant="caption" muted>
          {formatDate(today)}
        </AppText>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="title">
            Today
          </AppText>
          {blockState !== 'inactive' && <StateBadge blockState={blockState} />}
        </View>
      </View>
      <HomeBanner />

      {blockState === 'inactive' ? (
        <>
          <NoAppsCard onPickApps={openPickApps} />
          {settings.limitChangedOn === null ? <HowItWorks /> : <StreakCard />}
        </>
      ) : (
        <>
          <UsageRing usedMin={usedMin} limitMin={limitMin} tone={tone} />
          {usedMin < limitMin && (
            <RemainingTime usedMin={usedMin} limitMin={limitMin} />
          )}
          {blockState === 'paused' && (
            <Button
              label="Ask for time"
              icon={Hourglass}
              variant="outlined"
              tone="paused"
              onPress={() => navigate('AskForTime')}
            />
          )}
          {blockState === 'extra' && (
            <ExtraTimeControls isUnderLimit={usedMin < limitMin} />
          )}
          <StreakCard />
          <ListSection>
            <ListRow
              icon={Timer}
              label="Daily limit"
              value={formatDuration(limitMin)}
              onPress={openSetLimit}
            />
            <ListRow
              icon={LayoutGrid}
              label="Change apps"
              value={describeSelection(settings)}
              onPress={openPickApps}
            />
          </ListSection>
        </>
      )}
    </Screen>
  );
}
