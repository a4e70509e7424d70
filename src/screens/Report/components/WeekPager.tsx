import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { SPACING } from '../../../constants/layout';

interface Props {
  title: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onPage: (direction: -1 | 1) => void;
}

export function WeekPager({ title, hasPrevious, hasNext, onPage }: Props) {
  return (
    <View style={styles.pager}>
      <AppText role="heading" variant="label" style={styles.title}>
        {title}
      </AppText>
      <IconButton
        icon={ChevronLeft}
        label="Previous week"
        disabled={!hasPrevious}
        onPress={() => onPage(-1)}
      />
      <IconButton
        icon={ChevronRight}
        label="Next week"
        disabled={!hasNext}
        onPress={() => onPage(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.gap,
    marginBottom: -SPACING.small,
  },
  title: { flex: 1 },
});
