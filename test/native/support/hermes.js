/** Removes built-ins that Node has and Hermes lacks, so that code calling them fails here too. */
const missingBuiltIns = [
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [
    Intl,
    [
      'DisplayNames',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  ],
  [Intl.DateTimeFormat.prototype, ['formatRange']],
  [Intl.NumberFormat.prototype, ['formatRange', 'formatToParts']],
];

for (const [owner, names] of missingBuiltIns) {
  for (const name of names) delete owner[name];
}
