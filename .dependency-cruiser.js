const TESTS = '\\.test\\.tsx?$|/test/|^e2e/';

/** Each layer may import the layers after it, and none before it. */
function orderLayers(root, layers) {
  return layers.slice(1).map((layer, index) => ({
    name: `layer-order: ${root}${layer}`,
    severity: 'error',
    from: { path: `^${root}(${layer})`, pathNot: TESTS },
    to: { path: `^${root}(${layers.slice(0, index + 1).join('|')})` },
  }));
}

export default {
  forbidden: [
    ...orderLayers('server/src/', [
      'main|admin/',
      'server|worker',
      'features/',
      'job|context',
      'access/',
      'db/',
      'platform/',
    ]),
    ...orderLayers('app/src/', [
      'app/',
      'screens/',
      'features/',
      'forms/',
      'api/',
      'device/',
      'ui/',
      'i18n/',
    ]),
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-feature-cycles',
      severity: 'error',
      scope: 'folder',
      from: { path: '^(app|server)/src/features/[^/]+$' },
      to: { circular: true, path: '^(app|server)/src/features/[^/]+$' },
    },
    {
      name: 'shipped-code-stands-alone',
      severity: 'error',
      from: { path: '^(domain|server|app)/', pathNot: TESTS },
      to: { path: `^(dev|bench)/|${TESTS}` },
    },
    {
      name: 'shares-only-the-domain',
      severity: 'error',
      from: { path: '^(domain|server|app)/', pathNot: TESTS },
      to: { path: '^(server|app)/', pathNot: '^$1/' },
    },
    {
      name: 'no-node-on-phones',
      severity: 'error',
      from: { path: '^(domain|app)/src/', pathNot: TESTS },
      to: { dependencyTypes: ['core'] },
    },
  ],
  options: {
    doNotFollow: { path: `node_modules|${TESTS}` },
    exclude: { path: '^(app|dev/[^/]+)/(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'types', 'default'],
    },
  },
};
