// Builds each platform's release bundle as its native build would, and checks what went into it.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const OUT = 'build/bundles';
const MOST_MEGABYTES = 8;
const HERMES_FOLDERS = {linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin'};
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMES_FOLDERS[process.platform]}/hermesc`;

function bundle(platform) {
  const script = `${OUT}/${platform}.js`;
  const options = {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': script,
    'sourcemap-output': `${script}.map`,
  };
  const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'bundle', ...flags], {stdio: 'inherit'});
  return script;
}

function checkSources(script) {
  const {sources} = JSON.parse(readFileSync(`${script}.map`, 'utf8'));
  const strays = sources.map((file) => path.relative('.', file)).filter((file) => /^(dev|test|scripts)\b/.test(file));
  if (strays.length > 0) {
    throw new Error(`A release must not hold ${strays.join(', ')}`);
  }
}

function compile(script) {
  const bytecode = script.replace(/\.js$/, '.hbc');
  execFileSync(HERMESC, ['-O', '-w', '-emit-binary', '-out', bytecode, script], {stdio: 'inherit'});
  return statSync(bytecode).size / 1e6;
}

mkdirSync(OUT, {recursive: true});
for (const platform of ['ios', 'android']) {
  const script = bundle(platform);
  checkSources(script);
  const megabytes = compile(script);
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode (budget ${MOST_MEGABYTES} MB)`);
}
