const TEST = '([.-]test\\.tsx?$|/testing/)';
const DEVICE_LIBRARIES =
  'node_modules/(react-native-ble-manager|@react-native-community/netinfo|expo-(audio|background-task|camera|crypto|file-system|haptics|keep-awake|local-authentication|localization|location|secure-store|sharing|sqlite|task-manager))/';

/** A workspace imports only from itself and from those that are listed. */
const onlyUses = (folder, ...allowed) => ({
  name: `${folder}-imports`,
  severity: 'error',
  from: { path: `^${folder}/` },
  to: {
    path: '^(apps|packages|tests|bench|launcher)/',
    pathNot: `^(${[folder, ...allowed].join('|')})/`,
  },
});

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    onlyUses('packages/domain'),
    onlyUses('packages/scale'),
    onlyUses('packages/field', 'packages/domain', 'packages/scale'),
    onlyUses('apps/mobile', 'packages/field', 'packages/domain', 'packages/scale'),
    onlyUses('apps/server', 'packages/domain'),
    onlyUses('apps/office', 'packages/domain'),
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid(
      'packages-run-on-phones',
      { path: '^packages/', pathNot: TEST },
      { dependencyTypes: ['core'] },
    ),
    forbid(
      'packages-have-no-screens',
      { path: '^packages/' },
      { path: 'node_modules/(react|expo)' },
    ),
    forbid(
      'devices-stay-in-platform',
      { path: '^apps/mobile/src/(?!platform/)', pathNot: TEST },
      { path: DEVICE_LIBRARIES },
    ),
    forbid(
      'screens-hold-no-sql',
      { path: '^apps/(mobile|office)/' },
      { path: 'node_modules/kysely/' },
    ),
    forbid(
      'routes-only-name-screens',
      { path: '^apps/mobile/src/app/' },
      { pathNot: '^apps/mobile/src/features/' },
    ),
    forbid(
      'source-imports-no-tests',
      { path: '/src/', pathNot: TEST },
      { path: `^(apps|packages)/.*${TEST}` },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/[^/]+/(dist|\\.expo)' },
    tsPreCompilationDeps: true,
    // Gives the phone app's `@/` paths.
    tsConfig: { fileName: 'apps/mobile/tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
