import { parseArgs } from 'node:util';
import { checkAndroid } from './checkAndroid';
import { checkBundles } from './checkBundles';
import { checkIos } from './checkIos';
import { runExpo } from './expoCli';

const { values: options } = parseArgs({ options: { 'config-only': { type: 'boolean' } } });

// Introspection runs the config plugins in memory, without generating the native projects.
const { android, ios } = JSON.parse(runExpo('config', '--type', 'introspect', '--json'))._internal.modResults;

checkAndroid(android.manifest.manifest);
checkIos(ios);
if (!options['config-only']) checkBundles();
