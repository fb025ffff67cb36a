import { getGroupPhotos, getPhotoFileName } from '../conciliation/photos';
import type { RentCase } from './caseSchema';

/** A file in a case's encrypted directory, and its name in the export. */
export interface ExportEntry {
  storedName: string;
  exportedName: string;
}

/** Returns ASCII, which every unzip tool displays: `2-Rue-du-Rhone-5`. */
export function getExportDirectoryName({ parties }: RentCase, caseNumber: number): string {
  const address = parties?.rentalAddress;
  return `${caseNumber} ${address?.street ?? ''} ${address?.houseNo ?? ''}`
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .split(/[^A-Za-z0-9]+/)
    .filter(Boolean)
    .join('-');
}

export function listExportEntries({ letters, conciliation }: RentCase): ExportEntry[] {
  const photos = conciliation?.photos ?? [];
  const letterEntries = letters.map(({ pdfFileName, kind, letterDate }, index) => ({
    storedName: pdfFileName,
    exportedName: `${index + 1}-${kind}-${letterDate}.pdf`,
  }));
  const photoEntries = photos.map((photo) => ({
    storedName: getPhotoFileName(photo.id, 'page'),
    exportedName: `photos/${photo.group}-${getGroupPhotos(photos, photo.group).indexOf(photo) + 1}.jpg`,
  }));
  return [...letterEntries, ...photoEntries];
}
