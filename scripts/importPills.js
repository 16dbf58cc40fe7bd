// npm run import:pills -- PATH [--out FOLDER]: turns DailyMed's SPL labels into the Library's full set of pills.
import {readPills} from './library/labels.js';
import {runImport} from './library/runImport.js';

await runImport({kind: 'pill', noun: 'pills', usage: 'npm run import:pills -- PATH [--out FOLDER]', read: readPills});
