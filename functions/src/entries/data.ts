import { createOfficialDataFunctions } from '../handlers/officialData/createOfficialDataFunctions';
import { createOfficialDataSource } from '../providers/officialData/createOfficialDataSource';
import { productionContext } from './productionContext';

export const { getCurrentRate, getCpiSeries, refreshOfficialData, pollRatePublication } =
  createOfficialDataFunctions(productionContext, createOfficialDataSource());
