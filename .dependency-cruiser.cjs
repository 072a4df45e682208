/** Server features, lowest level first. A feature imports only from lower levels. */
const FEATURE_LEVELS = [
  ['courts'],
  ['users'],
  ['auth', 'blocks', 'reports'],
  ['notifications'],
  ['chat'],
  ['teams', 'runs', 'check-ins'],
  ['ratings'],
  ['matches'],
  ['offers', 'tournaments'],
  ['court-activity', 'players', 'ranked', 'rosters', 'public-pages'],
  ['moderation'],
  ['account-deletion'],
];

const FEATURES_PATH = '^apps/server/src/features';
const TEST_FILE_PATTERN = '\\.test\\.tsx?$';

const levelRules = FEATURE_LEVELS.flatMap((features, levelIndex) =>
  features.map((feature) => ({
    name: `${feature}-imports-lower-levels-only`,
    from: { path: `${FEATURES_PATH}/${feature}/`, pathNot: TEST_FILE_PATTERN },
    to: {
      path: FEATURES_PATH,
      pathNot: `${FEATURES_PATH}/(${[feature, ...FEATURE_LEVELS.slice(0, levelIndex).flat()].join('|')})/`,
    },
  })),
);

const rules = [
  ...levelRules,
  {
    name: 'every-feature-has-a-level',
    from: { path: `${FEATURES_PATH}/features\\.ts$` },
    to: { path: `${FEATURES_PATH}/`, pathNot: `${FEATURES_PATH}/(${FEATURE_LEVELS.flat().join('|')})/` },
  },
  {
    name: 'infrastructure-imports-no-feature',
    from: { path: '^apps/(server/src/infrastructure|mobile/src/(api|ui|platform))/', pathNot: TEST_FILE_PATTERN },
    to: { path: '^apps/[^/]+/src/features/' },
  },
  {
    name: 'source-imports-no-stand-in',
    from: { path: '^apps/[^/]+/(src/|index\\.tsx$)', pathNot: TEST_FILE_PATTERN },
    to: { path: '^apps/[^/]+/(dev|test)/' },
  },
  {
    name: 'only-the-production-entry-imports-native-adapters',
    from: { path: '^apps/mobile/(src|dev)/', pathNot: ['^apps/mobile/src/platform/native/', TEST_FILE_PATTERN] },
    to: { path: '^apps/mobile/src/platform/native/' },
  },
  { name: 'core-imports-no-app', from: { path: '^packages/' }, to: { path: '^apps/' } },
  { name: 'no-circular-imports', from: {}, to: { circular: true } },
];

module.exports = {
  forbidden: rules.map((rule) => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '/(dist|\\.expo)/' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
