import {
  patternToRule,
  repeatPresets,
  ruleToPattern,
  shiftPattern,
} from '@nightjar/domain/planning/pattern';
import type { RepeatPattern, RepeatPreset } from '@nightjar/domain/planning/pattern';
import { dateOfVisit } from '@nightjar/domain/planning/free-time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '@/components/common/fields/PickerField';
import type { Draft, DraftProps } from '../form/useVisitForm';
import { useSeries } from '../queries';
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

export function RepeatField({ draft }: DraftProps) {
  const { day, saved } = draft;
  const { repeat } = draft.values;
  const { t } = useTranslation();
  const words = useRuleWords();
  const [editing, setEditing] = useState(false);
  const planned = usePlanPattern(draft);
  const inForce = repeat ?? planned;

  const presets = repeatPresets(day);
  const names = Object.keys(presets) as RepeatPreset[];
  const rule = repeat && patternToRule(repeat, day);
  const preset = names.find((name) => patternToRule(presets[name], day) === rule);

  function choose(choice: string) {
    const name = names.find((one) => one === choice);
    if (choice === CUSTOM) setEditing(true);
    else draft.set({ repeat: name ? presets[name] : null });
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
        hint={inForce ? words.pattern(inForce, day) : undefined}
        onChange={choose}
      />
      {editing && (
        <RepeatEditor
          pattern={inForce ?? presets.monthly}
          startDate={day}
          onClose={() => setEditing(false)}
          onDone={(pattern) => {
            draft.set({ repeat: pattern });
            setEditing(false);
          }}
        />
      )}
    </>
  );
}
