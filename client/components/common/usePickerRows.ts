import { useEffect, useEffectEvent, useState } from 'react';
import type { PickerOption } from './PickerRow';
import { useDebounced } from './useDebounced';

export interface PickerSource {
  options: readonly PickerOption[];
  /** Given when the server does the searching: `options` are then shown as they come. */
  onSearch?: (text: string) => void;
  /** The options do not answer the latest search yet. */
  loading?: boolean;
  /** A last row that makes something new of the typed text. */
  add?: { label: (text: string) => string; onPress: (text: string) => void; whenBlank?: boolean };
}

export type PickerRowData = PickerOption & { adds?: true };

const fold = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

function matching(options: readonly PickerOption[], search: string) {
  const words = fold(search).split(/\s+/);
  const matches = (text: string) => words.every((word) => fold(text).includes(word));
  const byLabel = options.filter(({ label }) => matches(label));
  return byLabel.length
    ? byLabel
    : options.filter(({ label, hint }) => matches(`${label} ${hint ?? ''}`));
}

/** A picker's search text, and the rows that answer it. */
export function usePickerRows({ options, onSearch, loading, add }: PickerSource) {
  const [text, setText] = useState('');
  const search = text.trim();
  const settled = useDebounced(search);
  const report = useEffectEvent((typed: string) => onSearch?.(typed));
  useEffect(() => {
    report(settled);
  }, [settled]);

  const rows: PickerRowData[] = onSearch ? [...options] : matching(options, search);
  const isNew = search !== '' && !rows.some(({ label }) => fold(label) === fold(search));
  if (add && (isNew || add.whenBlank))
    rows.push({ value: '+', label: add.label(search), adds: true });

  const waiting = loading === true || (onSearch !== undefined && settled !== search);
  return { text, setText, search, rows, waiting };
}
