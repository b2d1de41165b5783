// Builds each phone's release bundle with Metro and compiles it with hermesc, as the native builds do.
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const COMPILERS = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' };

const app = path.resolve(import.meta.dirname, '..');
const folderOf = (name) => path.dirname(createRequire(import.meta.url).resolve(`${name}/package.json`));
const run = (command, args) => execFileSync(command, args, { cwd: app, stdio: 'inherit' });

const cli = path.join(folderOf('react-native'), 'cli.js');
const hermesc = path.join(folderOf('hermes-compiler'), 'hermesc', COMPILERS[process.platform]);

for (const platform of ['android', 'ios']) {
  const folder = path.join(app, 'dist', platform);
  const bundle = path.join(folder, 'index.bundle');
  const bytecode = path.join(folder, 'index.hbc');
  mkdirSync(folder, { recursive: true });
  const release = ['--dev', 'false', '--minify', 'false', '--entry-file', 'index.js'];
  run(process.execPath, [
    cli,
    'bundle',
    '--platform',
    platform,
    ...release,
    '--bundle-output',
    bundle,
    ...process.argv.slice(2),
  ]);
  // Unoptimised, since this bytecode is never shipped. It refuses the same code in a seventh of the time.
  run(hermesc, ['-O0', '-w', '-emit-binary', '-out', bytecode, bundle]);
  console.log(`${platform}: the bundle compiles for Hermes.`);
}
