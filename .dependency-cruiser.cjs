/** A directory of the app may import any later one. */
const APP_LAYERS = ['app', 'components', 'hooks', 'redux', 'services', 'lib', 'constants'];
const TEST_FILE = '\\.test\\.tsx?$';

const layerRules = APP_LAYERS.slice(1).map((layer, index) => ({
  name: `${layer}-imports-only-later-layers`,
  from: { path: `^mobile/${layer}/` },
  to: { path: `^mobile/(${APP_LAYERS.slice(0, index + 1).join('|')})/` },
}));

const rules = [
  { name: 'no-cycles', from: {}, to: { circular: true } },
  { name: 'no-unresolved-own-import', from: {}, to: { couldNotResolve: true, path: '^(\\.|@/|@pawmanac/)' } },
  {
    name: 'production-imports-no-stand-in',
    from: { path: '^(core|mobile|server)/', pathNot: TEST_FILE },
    to: { path: '^(dev|test|bench)/' },
  },
  { name: 'core-imports-no-workspace', from: { path: '^core/' }, to: { path: '^(mobile|server)/' } },
  {
    name: 'core-does-no-io',
    from: { path: '^core/', pathNot: TEST_FILE },
    to: { dependencyTypes: ['core'] },
  },
  { name: 'app-imports-no-server', from: { path: '^mobile/' }, to: { path: '^server/' } },
  { name: 'server-imports-no-app', from: { path: '^server/' }, to: { path: '^mobile/' } },
  ...layerRules,
];

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^[a-z]+/(dist|test-results)/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
