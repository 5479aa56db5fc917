// Run once for each package, from its folder, because "@/" means another folder in each.
export default {
  forbidden: [
    { name: 'files-in-a-cycle', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'domains-in-a-cycle',
      severity: 'error',
      scope: 'folder',
      from: { path: '^src/domain/[^/]+$' },
      to: { path: '^src/domain/[^/]+$', circular: true },
    },
  ],
  options: {
    includeOnly: '^src/',
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
  },
};
