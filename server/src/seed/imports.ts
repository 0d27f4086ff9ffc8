import { rm, writeFile } from 'node:fs/promises';
import { importRegister } from '../services/imports/importRegister';
import type { DemoFirm } from './office';

/** A customer who came with a spreadsheet, so that there is an import to look at and to undo. */
export async function seedImport(firm: DemoFirm): Promise<void> {
  const site = 'Westhaven Yacht Club,Yacht club galley,"1 Marina Parade, Westhaven",Niamh Byrne';
  const contract = `WYC-${firm.day(0).slice(0, 4)},${firm.day(300)}`;
  const rows = [
    'Customer,Site,Address,Site contact,Name,Serial,Installed,Contract,Contract end',
    `${site},Wine cabinet,WC-550912,2014,${contract}`,
    `${site},Worktop fridge,WF-208841,Mar 2019,${contract}`,
  ];
  const upload = { path: firm.dependencies.files.scratchPath(), name: 'Yacht club.csv' };
  await writeFile(upload.path, rows.join('\n'));
  const choices = { dryRun: false, mapping: {}, answers: {} };
  await importRegister(firm.dependencies, firm.people.office, upload, choices);
  await rm(upload.path);
}
