import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { bundledOfficialData } from '../../src/data/bundledOfficialData';
import { cloudLogger } from '../src/providers/cloudLogger';
import { createOfficialDataSource } from '../src/providers/officialData/createOfficialDataSource';
import { printReport } from './officialData/printReport';
import { runOperatorCommand, USAGE } from './officialData/runOperatorCommand';

async function runCommandLine(): Promise<string[]> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' }, apply: { type: 'boolean', default: false } },
  });
  if (!values.project) throw new Error(USAGE);
  const context = {
    firestore: getFirestore(initializeApp({ projectId: values.project })),
    clock: { getNow: () => new Date() },
    logger: cloudLogger,
    bundledOfficialData,
  };
  const command = { args: positionals, shouldApply: values.apply };
  return runOperatorCommand(context, createOfficialDataSource(), command);
}

printReport(runCommandLine());
