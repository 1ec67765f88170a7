export const format = {
  am: 'am',
  pm: 'pm',
  hours: '{{hours}} h',
  minutes: '{{minutes}} min',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  pieces_one: '{{amount}} unit',
  pieces_other: '{{amount}} units',
} as const;
