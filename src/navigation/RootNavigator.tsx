import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTheme } from '../context/ThemeContext';
import { useAppSelector } from '../redux/hooks';
import { selectSettings } from '../redux/slices/dataSlice';
import { AboutScreen } from '../screens/About/AboutScreen';
import { AppearanceScreen } from '../screens/Appearance/AppearanceScreen';
import { AskForTimeScreen } from '../screens/AskForTime/AskForTimeScreen';
import { EraseDataScreen } from '../screens/EraseData/EraseDataScreen';
import { HistoryScreen } from '../screens/History/HistoryScreen';
import { PermissionScreen } from '../screens/Permission/PermissionScreen';
import { PickAppsScreen } from '../screens/PickApps/PickAppsScreen';
import { PrivacyPolicyScreen } from '../screens/PrivacyPolicy/PrivacyPolicyScreen';
import { SetLimitScreen } from '../screens/SetLimit/SetLimitScreen';
import { TroubleshootingScreen } from '../screens/Troubleshooting/TroubleshootingScreen';
import { WelcomeScreen } from '../screens/Welcome/WelcomeScreen';
import type { RootParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParamList>();

export function RootNavigator() {
  const { palette, isMotionReduced } = useTheme();
  const isOnboarded = useAppSelector(state => selectSettings(state).onboarded);
  const navigationTheme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: palette.background },
  };

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        initialRouteName={isOnboarded ? 'Tabs' : 'Welcome'}
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
        }}
      >
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Permission" component={PermissionScreen} />
        <Stack.Screen name="PickApps" component={PickAppsScreen} />
        <Stack.Screen name="SetLimit" component={SetLimitScreen} />
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Appearance" component={AppearanceScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen
          name="Troubleshooting"
          component={TroubleshootingScreen}
        />
        <Stack.Screen name="PrivacyPolicy" component={PrivacyPolicyScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen
          name="AskForTime"
          component={AskForTimeScreen}
          options={{ presentation: 'modal' }}
        />
        <Stack.Screen
          name="EraseData"
          component={EraseDataScreen}
          options={{ presentation: 'transparentModal', animation: 'fade' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
