import {runPython} from './runPython';

runPython(process.argv.slice(2));
