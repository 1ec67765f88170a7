/** Removes the `Intl` APIs that Node has and Hermes lacks, so that calling one fails here too. */
const missingBuiltIns = [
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
