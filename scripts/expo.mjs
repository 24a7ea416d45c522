import { runExpo } from './runExpo.mjs';

runExpo(process.argv.slice(2));
