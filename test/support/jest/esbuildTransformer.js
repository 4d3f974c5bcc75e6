/** Compiles Node tests with the compiler of the functions build. Other file types import as text. */
const {transformSync} = require('esbuild');
const path = require('node:path');

const LOADERS = {'.ts': 'ts', '.tsx': 'tsx', '.js': 'js'};

module.exports = {
  process(source, filePath) {
    const {code, map} = transformSync(source, {
      loader: LOADERS[path.extname(filePath)] ?? 'text',
      format: 'cjs',
      target: 'node20',
      jsx: 'automatic',
      sourcemap: true,
      sourcefile: filePath,
      supported: {'dynamic-import': false},
    });
    return {code, map};
  },
};
