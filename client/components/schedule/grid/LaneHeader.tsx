import type { Member } from '@nightjar/domain/model/member';
import { t } from 'i18next';
import { memo } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Text } from '@/components/common/Text';
import { memberColor } from '@/components/common/theme';
import { Touchable } from '@/components/common/Touchable';
import type { Format } from '@/i18n/format';
import type { Load } from '../layout/board';
import { oneLine } from './block-styles';
import { LoadBar } from './LoadBar';

interface Props extends Load {
  member: Member;
  /** Given where the lanes are one member's days. */
  date?: string;
  isToday: boolean;
  isLoaded: boolean;
  left: number;
  width: number;
  f: Format;
  /** Takes the date, or else the member's id. */
  onPress: (key: string) => void;
}

function formatLoad({ member, count, bookedMin, workingMin, absenceKind, f }: Props) {
  if (count === 0 && absenceKind) return t(`schedule.${absenceKind}`);
  if (count === 0) return t(workingMin > 0 ? 'schedule.load.none' : 'schedule.load.off');
  const visits = t('schedule.visits', { count });
  return `${visits} · ${member.active ? f.hours(bookedMin) : t('schedule.caught.deactivated')}`;
}

export const LaneHeader = memo(function LaneHeader(props: Props) {
  const { member, date, isToday, isLoaded, bookedMin, workingMin, left, width, f, onPress } = props;
  const title = date ? f.dayPill(date) : member.name;
  const load = isLoaded ? formatLoad(props) : ' ';

  return (
    <Touchable
      aria-label={`${title}, ${load}`}
      onPress={() => onPress(date ?? member.id)}
      className="absolute inset-y-0 justify-center gap-1.5 border-l border-grid px-2 web:hover:bg-page"
      style={{ left, width }}
    >
      <View className="flex-row items-center gap-2">
        {!date && <Avatar name={member.name} colorIndex={member.colorIndex} size={32} />}
        <View className="-mr-2 flex-1">
          <Text
            {...oneLine}
            variant="smallStrong"
            tone={date && isToday ? 'brand' : 'ink'}
            className="pr-1.5"
          >
            {title}
          </Text>
          <Text {...oneLine} variant="caption" tone="muted">
            {load}
          </Text>
        </View>
      </View>
      <LoadBar
        bookedMin={isLoaded ? bookedMin : 0}
        workingMin={workingMin}
        color={memberColor(member.colorIndex).strong}
      />
    </Touchable>
  );
});
