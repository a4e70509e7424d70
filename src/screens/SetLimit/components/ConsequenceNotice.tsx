import Flame from 'lucide-react-native/icons/flame';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { Notice, type NoticeContent } from '../../../components/Notice';
import type { BlockState } from '../../../domain/blockState';
import { isDayOverLimit } from '../../../domain/dayRecords';
import {
  getLimitConsequence,
  type LimitConsequence,
} from '../../../domain/limitConsequence';
import { useAppSelector } from '../../../redux/hooks';
import {
  selectBlockState,
  selectStreak,
  selectTodayRecord,
} from '../../../redux/slices/dataSlice';
import type { DayRecord } from '../../../types/storedData';
import { formatLongDuration } from '../../../utils/format';

function buildStreakHint(limitMin: number): NoticeContent {
  return {
    icon: Flame,
    tone: 'neutral',
    message: `Stay under ${formatLongDuration(limitMin)} and the day joins your streak. Time you have already spent today counts too.`,
  };
}

function buildNotice(
  limitMin: number,
  record: DayRecord,
  blockState: BlockState,
  streakDays: number,
): NoticeContent {
  const usedText = `You have used ${formatLongDuration(record.usedMin)} today`;
  const isOver = isDayOverLimit(record);
  const streakCost =
    streakDays > 0 && !isOver ? 'ends your streak' : 'today counts as over';
  const notices: Record<LimitConsequence, NoticeContent> = {
    none: isOver
      ? {
          icon: Flame,
          tone: 'neutral',
          message:
            'Today already counts as over. A new streak starts tomorrow.',
        }
      : buildStreakHint(limitMin),
    pausesNow: {
      icon: Pause,
      tone: 'paused',
      message: `${usedText}. Saving pauses your apps now and ${streakCost}.`,
    },
    pausesAfterWindow: {
      icon: Pause,
      tone: 'paused',
      message: `${usedText}, so your apps pause again when extra time ends.`,
    },
    staysPaused: {
      icon: Pause,
      tone: 'paused',
      message: `${usedText}, so your apps stay paused.`,
    },
    liftsPause: {
      icon: Play,
      tone: 'extra',
      message: 'Saving lifts the pause. Today still counts as over.',
    },
    judgedByLowerLimit: {
      icon: TrendingUp,
      tone: 'extra',
      message: `Today is still judged by ${formatLongDuration(record.limitMin)}, its lowest limit. ${
        isOver ? 'It counts as over.' : 'Stay under that to keep the day.'
      }`,
    },
  };
  return notices[getLimitConsequence(limitMin, record, blockState)];
}

export function ConsequenceNotice({ limitMin }: { limitMin: number }) {
  const record = useAppSelector(selectTodayRecord);
  const blockState = useAppSelector(selectBlockState);
  const streak = useAppSelector(selectStreak);
  const content = record
    ? buildNotice(limitMin, record, blockState, streak.current)
    : buildStreakHint(limitMin);
  return <Notice {...content} />;
}
