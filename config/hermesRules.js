const message = 'Hermes does not implement this built-in, and tests on Node do not detect that.';

const MISSING_STATIC_MEMBERS = {
  Object: ['groupBy'],
  Map: ['groupBy'],
  Array: ['fromAsync'],
  Intl: [
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
    'Segmenter',
    'Locale',
    'DurationFormat',
    'supportedValuesOf',
  ],
};
const MISSING_METHODS = [
  'toSorted',
  'formatToParts',
  'isSubsetOf',
  'isSupersetOf',
  'symmetricDifference',
];
const MISSING_GLOBALS = ['crypto', 'Temporal', 'Iterator', 'Buffer'];

exports.hermesRules = {
  'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message }))],
  'no-restricted-properties': [
    'error',
    ...MISSING_METHODS.map((property) => ({ property, message })),
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message })),
    ),
  ],
};
