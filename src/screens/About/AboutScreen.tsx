import Info from 'lucide-react-native/icons/info';
import Pause from 'lucide-react-native/icons/pause';
import UserRound from 'lucide-react-native/icons/user-round';
import { Image } from 'react-native';
import { AppText } from '../../components/AppText';
import { BackHeader } from '../../components/BackHeader';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { TextCard } from '../../components/TextCard';
import { useAppSelector } from '../../redux/hooks';
import { selectDeviceInfo } from '../../redux/slices/deviceSlice';
import { styles } from './AboutScreen.styles';

export function AboutScreen() {
  const { appVersion } = useAppSelector(selectDeviceInfo);

  return (
    <Screen header={<BackHeader />}>
      <Image
        source={require('../../assets/images/app-icon.png')}
        style={styles.icon}
      />
      <ScreenTitle title="Tilmorrow" lead={`Version ${appVersion}`} centered />
      <TextCard
        icon={UserRound}
        title="For limiting yourself"
        paragraphs={[
          'Tilmorrow is not a parental control or device-management tool. It is for adults who set their own limit.',
        ]}
      />
      <TextCard
        icon={Info}
        title="Independent"
        paragraphs={[
          'Tilmorrow is not affiliated with the apps it pauses, or with their makers.',
        ]}
      />
      <TextCard
        icon={Pause}
        title="Best effort"
        paragraphs={[
          'Pausing relies on your iPhone’s Screen Time and applies only to the apps you picked.',
        ]}
      />
      <AppText variant="caption" muted centered>
        Typeface: Figtree (SIL Open Font License).{'\n'}Icons: Lucide (ISC
        License).
      </AppText>
    </Screen>
  );
}
