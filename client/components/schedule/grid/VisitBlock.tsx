import type { Visit, VisitStatus } from '@nightjar/domain/model/visit';
import { t } from 'i18next';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { dotted } from '@/components/common/dotted';
import { Icon, type IconName } from '@/components/common/Icon';
import { colors } from '@/components/common/theme';
import { Touchable } from '@/components/common/Touchable';
import type { Format } from '@/i18n/format';
import { isMovable } from '../drag/aim';
import type { Block } from '../layout/board';
import {
  blockFrame,
  blockStyles as styles,
  getMemberStyle,
  linesIn,
  plainText,
} from './block-styles';

interface Props extends Block {
  f: Format;
  colorIndex: number;
  width: number;
  /** A line in the team's week, whose height says nothing of its length. */
  listed: boolean;
  editable: boolean;
  onOpen: (visit: Visit) => void;
}

const MARK_SIZE = 14;
/** Under this width, a time that shares its line with the service omits the end time. */
const NARROW_WIDTH = 200;
/** From this width, details without a line of their own are appended to the last line. */
const WIDE_WIDTH = 320;

/** A pseudo-element that exists only on hover. It must stay within `getEdgeHeight` for a mouse. */
const RESIZE_HANDLE_CLASSES =
  'web:hover:after:absolute web:hover:after:inset-x-0 web:hover:after:bottom-0 web:hover:after:h-[min(8px,30%)] web:hover:after:cursor-ns-resize web:hover:after:rounded-b-[inherit] web:hover:after:bg-ink/10';

const statusMarks: Record<VisitStatus, IconName | undefined> = {
  scheduled: undefined,
  in_progress: 'timelapse',
  completed: 'check-circle',
  missed: 'event-busy',
  cancelled: 'block',
};

const looks = StyleSheet.create({
  completed: { backgroundColor: colors.field, borderWidth: 1, borderColor: colors.grid },
  missed: { backgroundColor: colors['warning-tint'] },
  cancelled: {
    backgroundColor: colors.white,
    borderWidth: 1,
    borderColor: colors.line,
    borderLeftColor: colors.line,
  },
  caught: {
    backgroundColor: colors['conflict-tint'],
    borderWidth: 1,
    borderColor: colors.conflict,
    borderLeftColor: colors.conflict,
  },
  caughtText: { color: colors.conflict },
  cancelledText: { color: colors.muted, textDecorationLine: 'line-through' },
});

function groundOf({ visit: { status }, caughtBy }: Props) {
  if (caughtBy) return looks.caught;
  return status === 'scheduled' || status === 'in_progress' ? null : looks[status];
}

const marksOf = ({ visit, caughtBy, listed }: Props) =>
  [
    visit.helperIds.length > 0 && ('group' as const),
    !listed && visit.seriesId !== null && isMovable(visit) && ('repeat' as const),
    caughtBy ? ('warning' as const) : statusMarks[visit.status],
  ].filter((mark) => typeof mark === 'string');

const share = (track: number, tracks: number) =>
  ({
    left: `${(100 * track) / tracks}%`,
    right: `${100 - (100 * (track + 1)) / tracks}%`,
  }) as const;

/** The text under the customer's name, one entry per line, most important first. */
function getDetailLines({ visit, caughtBy, height, width, f }: Props) {
  const lineCount = linesIn(height) - 1;
  const { serviceType, addressLine } = visit;
  const shortTime = width < NARROW_WIDTH ? f.time(visit.startAt) : f.visitTime(visit);
  const details = [
    caughtBy && t(`schedule.caught.${caughtBy}`),
    ...(lineCount > 2 ? [f.visitTime(visit), serviceType] : [dotted(shortTime, serviceType)]),
    addressLine,
  ].filter(Boolean);
  if (lineCount === 0 || width < WIDE_WIDTH) return details.slice(0, lineCount);
  const lastLine = dotted(...details.slice(lineCount - 1));
  return [...details.slice(0, lineCount - 1), lastLine].filter(Boolean);
}

export const VisitBlock = memo(function VisitBlock(props: Props) {
  const { id, visit, top, height, track, tracks, caughtBy, f, listed, editable, onOpen } = props;
  const lines = linesIn(height);
  const marks = marksOf(props);
  const time = f.visitTime(visit);
  const trouble = caughtBy && t(`schedule.caught.${caughtBy}`);
  const details = getDetailLines(props);
  const spoken = [
    visit.customerName,
    listed && f.dateShort(props.date),
    time,
    visit.serviceType,
    visit.addressLine,
    trouble ?? t(`terms.status.${visit.status}`),
  ];

  return (
    // `style` must not be a callback: NativeWind discards style callbacks on iOS and Android.
    <Touchable
      id={id}
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => onOpen(visit)}
      className={editable && !listed && isMovable(visit) ? RESIZE_HANDLE_CLASSES : undefined}
      style={[
        styles.block,
        styles.accent,
        getMemberStyle(props.colorIndex),
        lines < 3 && styles.short,
        groundOf(props),
        blockFrame(top, height),
        tracks > 1 && share(track, tracks),
      ]}
    >
      <Text
        {...plainText}
        style={[
          styles.name,
          marks.length > 0 && { marginRight: marks.length * (MARK_SIZE + 2) },
          caughtBy && looks.caughtText,
          visit.status === 'cancelled' && looks.cancelledText,
        ]}
      >
        {lines === 1 && (
          <Text
            cssInterop={false}
            style={[styles.detail, caughtBy && looks.caughtText]}
          >{`${trouble ? `${trouble} ·` : f.time(props.start)} `}</Text>
        )}
        {visit.customerName}
        {lines === 1 && props.width >= WIDE_WIDTH && (
          <Text
            cssInterop={false}
            style={styles.detail}
          >{` · ${dotted(visit.serviceType, visit.addressLine)}`}</Text>
        )}
      </Text>
      {details.map((detail, index) => (
        <Text key={index} {...plainText} style={[styles.detail, caughtBy && looks.caughtText]}>
          {detail}
        </Text>
      ))}
      {marks.length > 0 && (
        <View cssInterop={false} style={[styles.marks, lines > 1 && { top: 5 }]}>
          {marks.map((mark) => (
            <Icon key={mark} name={mark} size={MARK_SIZE} color={caughtBy ? 'conflict' : 'ink'} />
          ))}
        </View>
      )}
    </Touchable>
  );
});
