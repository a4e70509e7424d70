import History from 'lucide-react-native/icons/history';
import { useMemo } from 'react';
import { SectionList, View } from 'react-native';
import { BackHeader } from '../../components/BackHeader';
import { Card } from '../../components/Card';
import { CardMessage } from '../../components/CardMessage';
import { IconTile } from '../../components/IconTile';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SectionTitle } from '../../components/SectionTitle';
import { addDays } from '../../domain/calendar';
import { groupEntriesByDay } from '../../domain/eventLog';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useAppSelector } from '../../redux/hooks';
import { selectEventLog, selectToday } from '../../redux/slices/dataSlice';
import type { DateKey } from '../../types/primitives';
import { formatDate } from '../../utils/format';
import { LogEntryRow } from './components/LogEntryRow';
import { styles } from './HistoryScreen.styles';

function formatSectionTitle(date: DateKey, today: DateKey): string {
  if (date === today) {
    return 'Today';
  }
  return date === addDays(today, -1) ? 'Yesterday' : formatDate(date);
}

export function HistoryScreen() {
  const eventLog = useAppSelector(selectEventLog);
  const today = useAppSelector(selectToday);
  const paddingBottom = useBottomInset();
  const sections = useMemo(
    () =>
      groupEntriesByDay(eventLog, today).map(({ date, entries }) => ({
        key: date,
        data: entries,
      })),
    [eventLog, today],
  );

  return (
    <ScreenFrame>
      <BackHeader />
      <SectionList
        sections={sections}
        initialNumToRender={16}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ListHeaderComponent={
          <ScreenTitle
            title="History"
            lead="Every pause, extra window and change, kept on this iPhone."
          />
        }
        ListEmptyComponent={
          <Card style={styles.emptyCard}>
            <IconTile icon={History} size={72} />
            <CardMessage
              title="Nothing here yet"
              message="Your history begins when you pick apps and set a limit."
            />
          </Card>
        }
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <SectionTitle title={formatSectionTitle(section.key, today)} />
          </View>
        )}
        renderItem={({ item, index, section }) => (
          <LogEntryRow
            entry={item}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
          />
        )}
      />
    </ScreenFrame>
  );
}
