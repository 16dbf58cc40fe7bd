// Builds each platform's release bundle as its native build would, and checks what went into it.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {FULL_SETS_FOLDER} from './library/runImport.js';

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

function sourcesOf(script) {
  return JSON.parse(readFileSync(`${script}.map`, 'utf8')).sources;
}

function refuseDevCode(sources) {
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

// The budget doesn't cover the Library's imported sets, whose size isn't ours to choose.
function refuseOverBudget(megabytes, sources) {
  if (megabytes > MOST_MEGABYTES && !sources.some((file) => file.startsWith(FULL_SETS_FOLDER))) {
    throw new Error(`A release must not hold more than ${MOST_MEGABYTES} MB of bytecode`);
  }
}

mkdirSync(OUT, {recursive: true});
for (const platform of ['ios', 'android']) {
  const script = bundle(platform);
  const sources = sourcesOf(script);
  refuseDevCode(sources);
  const megabytes = compile(script);
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode (budget ${MOST_MEGABYTES} MB)`);
  refuseOverBudget(megabytes, sources);
}
