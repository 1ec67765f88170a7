const { execFile } = require('node:child_process');
const path = require('node:path');
const { promisify } = require('node:util');

const clientDirectory = path.join(__dirname, '../../../client');

/** Jest's global set-up: runs Tailwind as Metro does and stores the CSS in `NATIVE_CSS_<platform>`. */
module.exports = async function compileStyles() {
  const cli = require.resolve('tailwindcss/lib/cli', { paths: [clientDirectory] });
  await Promise.all(
    ['ios', 'android'].map(async (platform) => {
      const { stdout } = await promisify(execFile)(
        process.execPath,
        [cli, '--input', 'global.css', '--no-autoprefixer'],
        { cwd: clientDirectory, env: { ...process.env, NATIVEWIND_OS: platform } },
      );
      process.env[`NATIVE_CSS_${platform}`] = stdout;
    }),
  );
};
