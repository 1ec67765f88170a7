import { invalidInput } from '@nightjar/domain/api/errors';
import { reportRange } from '@nightjar/domain/model/report';
import { addDays } from '@nightjar/domain/time/dates';
import { useState } from 'react';
import { useToday } from '@/i18n/useToday';

export const presetDays = ['7', '30', '90'] as const;
type Preset = (typeof presetDays)[number];

interface Days {
  from: string;
  to: string;
}

/** A preset ends today. A custom range starts out as the preset that was showing. */
export function useReportRange() {
  const today = useToday();
  const [chosen, setChosen] = useState<Preset | Days>('7');
  const isPreset = typeof chosen === 'string';
  const days = isPreset ? { from: addDays(today, 1 - Number(chosen)), to: today } : chosen;
  const { data: valid, error } = reportRange.safeParse(days);

  return {
    choice: isPreset ? chosen : ('custom' as const),
    choose: (choice: Preset | 'custom') => setChosen(choice === 'custom' ? days : choice),
    days,
    setDay: (end: keyof Days, date: string) => setChosen({ ...days, [end]: date }),
    valid,
    problems: error && invalidInput(error).body.fields,
  };
}

export type ReportRange = ReturnType<typeof useReportRange>;
