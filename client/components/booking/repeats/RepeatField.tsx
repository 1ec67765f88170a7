import {
  describesDate,
  getRepeatPresets,
  monthDayChoices,
  patternToRule,
  ruleToPattern,
  shiftPattern,
} from '@nightjar/domain/planning/pattern';
import type { MonthDay, RepeatPattern, RepeatPreset } from '@nightjar/domain/planning/pattern';
import { dateOfVisit } from '@nightjar/domain/planning/free-time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '@/components/common/fields/PickerField';
import { Segmented } from '@/components/common/Segmented';
import type { Draft, DraftProps } from '../form/useVisitForm';
import { useSeries } from '../queries';
import { MONTH_DAY_KINDS } from './repeat-values';
import { RepeatEditor } from './RepeatEditor';
import { useRuleWords } from './useRuleWords';

const [NONE, CUSTOM] = ['none', 'custom'];

/** The rule of the edited visit's plan, as it runs on from the form's date. */
function usePlanPattern({ saved, day, team, repeats }: Draft): RepeatPattern | null {
  const plan = useSeries(saved?.seriesId).data;
  const pattern = plan && ruleToPattern(plan.rule, plan.startDate);
  if (!saved || !pattern) return null;
  const savedDay = dateOfVisit(saved, team.zone);
  const onward = savedDay === day ? pattern : shiftPattern(pattern, savedDay, day);
  const left = repeats.preview.data;
  if (onward.end.kind !== 'after' || !left || left.continues) return onward;
  return {
    ...onward,
    end: { kind: 'after', count: left.occurrences.length + left.leftAlone.length },
  };
}

/** Switches a monthly repeat between the two ways to name its start: "the 15th", "the third Tuesday". */
function MonthDaySwitch({
  draft: {
    values: { repeat },
    day,
    setValues,
  },
}: DraftProps) {
  const { t } = useTranslation();
  if (repeat?.unit !== 'month' || !describesDate(repeat, day)) return null;

  function selectKind(kind: MonthDay['kind']) {
    const monthDay = monthDayChoices(day).find((choice) => choice.kind === kind);
    if (repeat && monthDay) setValues({ repeat: { ...repeat, monthDay } });
  }
  return (
    <Segmented
      label={t('repeats.monthDay.label')}
      options={MONTH_DAY_KINDS.map((value) => ({ value, label: t(`repeats.monthDay.${value}`) }))}
      value={repeat.monthDay.kind}
      onChange={selectKind}
    />
  );
}

export function RepeatField({ draft }: DraftProps) {
  const { day, saved } = draft;
  const { repeat } = draft.values;
  const { t } = useTranslation();
  const words = useRuleWords();
  const [editing, setEditing] = useState(false);
  const planPattern = usePlanPattern(draft);
  const effectivePattern = repeat ?? planPattern;

  const keepsMonthDay = repeat?.unit === 'month' && describesDate(repeat, day);
  const presets = getRepeatPresets(day, keepsMonthDay ? repeat.monthDay : undefined);
  const names = Object.keys(presets) as RepeatPreset[];
  const rule = repeat && patternToRule(repeat, day);
  const preset = names.find((name) => patternToRule(presets[name], day) === rule);

  function selectOption(option: string) {
    const name = names.find((candidate) => candidate === option);
    if (option === CUSTOM) setEditing(true);
    else draft.setValues({ repeat: name ? presets[name] : null });
  }

  const options = [
    { value: NONE, label: t(saved ? 'repeats.unchanged' : 'repeats.none') },
    ...names.map((name) => ({
      value: name,
      label: t(`repeats.preset.${name}`),
      hint: words.pattern(presets[name], day),
    })),
    { value: CUSTOM, label: t('repeats.custom'), hint: t('repeats.customHint') },
  ];
  return (
    <>
      <PickerField
        label={t('repeats.label')}
        options={options}
        value={repeat ? (preset ?? CUSTOM) : NONE}
        hint={effectivePattern ? words.pattern(effectivePattern, day) : undefined}
        onChange={selectOption}
      />
      <MonthDaySwitch draft={draft} />
      {editing && (
        <RepeatEditor
          pattern={effectivePattern ?? presets.monthly}
          startDate={day}
          onClose={() => setEditing(false)}
          onDone={(pattern) => {
            draft.setValues({ repeat: pattern });
            setEditing(false);
          }}
        />
      )}
    </>
  );
}
