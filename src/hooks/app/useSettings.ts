import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { Settings } from '../../services/storage/createSettingsStore';
import { useReportedWrite } from './useReportedWrite';
import { useServices } from './useServices';

export function useSettings() {
  const { settingsStore } = useServices();
  const reportWrite = useReportedWrite();
  const settings = useStore(settingsStore.state);
  const updateSettings = useCallback(
    (changes: Partial<Settings>) => reportWrite(settingsStore.updateSettings(changes)),
    [reportWrite, settingsStore],
  );
  return { settings, updateSettings };
}
