import type { Member } from '@nightjar/domain/model/member';
import { findConflict } from '@nightjar/domain/schedule/conflicts';
import { spanOf, type Placement } from '@nightjar/domain/schedule/diary';
import { workingSpans } from '@nightjar/domain/schedule/hours';
import { contains, cover, overlaps, type Span } from '@nightjar/domain/time/spans';
import { toInstant } from '@nightjar/domain/time/zone';
import { View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Text } from '@/components/common/Text';
import { colors, memberColor } from '@/components/common/theme';
import { useFormat } from '@/i18n/useFormat';
import type { TeamDays } from '../queries';

const ALWAYS_SHOWN = { from: 8 * 60, to: 17 * 60 };
const TICKS = [3, 6, 9, 12, 15, 18, 21].map((hour) => hour * 60);

interface Props {
  team: TeamDays;
  crew: readonly Member[];
  date: string;
  placement: Placement | null;
}

function position(view: Span, { start, end }: Span) {
  const share = (at: number) => (100 * (at - view.start)) / (view.end - view.start);
  return {
    left: `${Math.max(0, share(start))}%`,
    right: `${Math.max(0, 100 - share(end))}%`,
  } as const;
}

function Lane({ team, member, date, placement, view }: Props & { member: Member; view: Span }) {
  const { diary, zone } = team;
  const others = diary.visitsOf(member.id, view).filter(({ visit }) => visit.id !== placement?.id);
  const alone = placement && { ...placement, technicianId: member.id, helperIds: [] };
  const stretches = (spans: readonly Span[], backgroundColor: string, className: string) =>
    spans.map((span, index) => (
      <View
        key={index}
        className={`absolute ${className}`}
        style={[position(view, span), { backgroundColor }]}
      />
    ));

  return (
    <View className="flex-row items-center gap-2">
      <Avatar name={member.name} colorIndex={member.colorIndex} size={28} />
      <View className="h-7 flex-1 justify-center">
        <View className="h-px bg-line" />
        {stretches(
          workingSpans(member.workingHours, date, zone),
          colors.field,
          'inset-y-0 rounded-md',
        )}
        {stretches(diary.timeOffOf(member.id, view), colors.line, 'inset-y-0 rounded-md')}
        {stretches(
          others,
          memberColor(member.colorIndex).strong,
          'inset-y-1.5 mx-px rounded opacity-50',
        )}
        {alone && overlaps(view, spanOf(alone)) && (
          <View
            style={position(view, spanOf(alone))}
            className={`absolute inset-y-0 rounded-md border-2 ${
              findConflict(diary, alone) ? 'border-conflict bg-conflict/20' : 'border-ink bg-white'
            }`}
          />
        )}
      </View>
    </View>
  );
}

/** The crew's day in miniature, with the drafted visit outlined. The words beside it say the same. */
export function DayBar(props: Props) {
  const { team, crew, date, placement } = props;
  const f = useFormat();
  const at = (minute: number) => toInstant(date, minute, team.zone);
  const view = cover([
    { start: at(ALWAYS_SHOWN.from), end: at(ALWAYS_SHOWN.to) },
    ...crew.flatMap(({ workingHours }) => workingSpans(workingHours, date, team.zone)),
    ...(placement ? [spanOf(placement)] : []),
  ]);
  const labels = TICKS.map((minute) => ({ minute, start: at(minute - 60), end: at(minute + 60) }));

  return (
    <View aria-hidden className="gap-1">
      {crew.map((member) => (
        <Lane key={member.id} {...props} member={member} view={view} />
      ))}
      <View className="ml-9 h-4">
        {labels
          .filter((label) => contains(view, label))
          .map((label) => (
            <View key={label.minute} className="absolute -mx-3" style={position(view, label)}>
              <Text variant="caption" tone="muted" numberOfLines={1} className="text-center">
                {f.hour(label.minute)}
              </Text>
            </View>
          ))}
      </View>
    </View>
  );
}
