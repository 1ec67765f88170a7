import type { Visit } from '@nightjar/domain/model/visit';
import { toIso } from '@nightjar/domain/time/dates';
import { t } from 'i18next';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { dotted } from '@/components/common/dotted';
import { colors } from '@/components/common/theme';
import { Touchable } from '@/components/common/Touchable';
import type { Format } from '@/i18n/format';
import { bottomOf, type Box, type Gap, type Lane, type Shade } from '../layout/board';
import { getAbsenceKind } from '../layout/member-day';
import { blockFrame, blockStyles as styles, linesIn, plainText } from './block-styles';
import type { GridActions } from './grid-actions';
import { Hatch } from './Hatch';
import { NowLine } from './Rulers';
import { VisitBlock } from './VisitBlock';

interface Props {
  lane: Lane;
  label: string;
  left: number;
  width: number;
  /** Only what lies between these is drawn. */
  from: number;
  to: number;
  /** The block being dragged, which holds the pointer and so must stay wherever it scrolls. */
  heldId?: string;
  /** Set in the lanes that show today. */
  nowTop?: number;
  listed: boolean;
  editable: boolean;
  f: Format;
  onOpen: (visit: Visit) => void;
  onBook: GridActions['book'];
}

function formatShadeLabel({ isBreak, absence }: Shade, f: Format) {
  if (!absence) return isBreak ? t('schedule.break') : undefined;
  const time = !absence.allDay && f.timeRange(absence.start, absence.end);
  return dotted(t(`schedule.${getAbsenceKind(absence)}`), time, absence.timeOff.reason);
}

type ShadedAreaProps = Box & Pick<Shade, 'labelOffset'> & { label?: string };

const ShadedArea = memo(function ShadedArea(props: ShadedAreaProps) {
  const { top, height, label, labelOffset = 0 } = props;
  return (
    <View style={[styles.shade, { top, height }]}>
      <Hatch />
      {label && (
        <Text
          {...plainText}
          numberOfLines={linesIn(height - labelOffset)}
          style={[styles.detail, styles.shadeLabel, { marginTop: labelOffset }]}
        >
          {label}
        </Text>
      )}
    </View>
  );
});

type GapProps = Gap & Pick<Props, 'f' | 'onBook'> & { technicianId: string };

const FreeGap = memo(function FreeGap({
  top,
  height,
  start,
  end,
  technicianId,
  f,
  onBook,
}: GapProps) {
  const time = f.timeRange(start, end);
  const lineCount = linesIn(height);
  return (
    <Touchable
      aria-label={t('schedule.bookGap', { day: f.dateShort(start), time })}
      onPress={() => onBook({ technicianId, startAt: toIso(start) })}
      style={[styles.block, styles.short, styles.gap, blockFrame(top, height)]}
    >
      <Text {...plainText} numberOfLines={lineCount} style={styles.detail}>
        {t(lineCount > 1 ? 'schedule.gapTwoLines' : 'schedule.gap', { time })}
      </Text>
    </Touchable>
  );
});

const laneStyles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderLeftWidth: 1,
    borderColor: colors.grid,
    pointerEvents: 'box-none',
  },
});

export const LaneBody = memo(function LaneBody(props: Props) {
  const { lane, label, left, width, from, to, heldId, nowTop, f, onBook, ...blockProps } = props;
  const isDrawn = (box: Box) => box.top < to && bottomOf(box) > from;
  return (
    // Containment lets a browser skip other lanes in layout and hit testing. NowLine overhangs 1 px.
    <View
      role="group"
      aria-label={label}
      className="web:contain-strict web:[overflow-clip-margin:1px]"
      style={[laneStyles.frame, { left, width }]}
    >
      {lane.shades.map(
        (shade, index) =>
          isDrawn(shade) && (
            <ShadedArea
              key={index}
              top={shade.top}
              height={shade.height}
              label={formatShadeLabel(shade, f)}
              labelOffset={shade.labelOffset}
            />
          ),
      )}
      {nowTop !== undefined && <NowLine top={nowTop} />}
      {lane.blocks
        .filter((block) => isDrawn(block) || block.id === heldId)
        .map((block) => (
          <VisitBlock
            key={block.id}
            {...block}
            {...blockProps}
            f={f}
            width={width / block.tracks}
            colorIndex={lane.member.colorIndex}
          />
        ))}
      {lane.gaps.filter(isDrawn).map((gap) => (
        <FreeGap key={gap.start} {...gap} technicianId={lane.member.id} f={f} onBook={onBook} />
      ))}
    </View>
  );
});
