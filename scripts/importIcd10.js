// npm run import:icd10 -- FILE [--out FOLDER]: turns the ICD-10-CM order file into the Library's full set of codes.
import {readOrderFile} from './library/orderFile.js';
import {runImport} from './library/runImport.js';

await runImport({
  kind: 'icd10',
  noun: 'billable codes',
  usage: 'npm run import:icd10 -- FILE [--out FOLDER]',
  read: readOrderFile,
});
