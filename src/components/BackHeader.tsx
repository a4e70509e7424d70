import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import { useGoBack } from '../navigation/useGoBack';
import { IconButton } from './IconButton';
import { SetupProgress } from './SetupProgress';

export function BackHeader({ setupStep }: { setupStep?: number }) {
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label="Back" onPress={goBack} />
      {setupStep !== undefined && <SetupProgress currentStep={setupStep} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tight,
    paddingTop: SPACING.small,
    paddingLeft: SPACING.small,
    paddingRight: SPACING.gutter,
  },
});
