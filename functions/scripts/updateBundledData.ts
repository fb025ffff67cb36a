import { parseArgs } from 'node:util';
import { bundledOfficialData } from '../../src/data/bundledOfficialData';
import { createOfficialDataSource } from '../src/providers/officialData/createOfficialDataSource';
import { printReport } from './officialData/printReport';
import { writeBundledData } from './officialData/writeBundledData';

const { values } = parseArgs({
  options: { 'accept-corrections': { type: 'boolean', default: false } },
});

printReport(
  writeBundledData({
    source: createOfficialDataSource(),
    knownData: bundledOfficialData,
    now: new Date(),
    // npm runs scripts in the repository root.
    outputDirectory: 'src/data',
    shouldAcceptCorrections: values['accept-corrections'],
  }),
);
