export const NOTE_FIELD_PROPS = {
  name: 'note',
  label: 'Note (optional)',
  placeholder: 'House rules, what to bring',
  multiline: true,
} as const;
