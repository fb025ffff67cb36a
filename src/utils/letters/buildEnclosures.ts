import type { Enclosure, Filing } from '../conciliation/filing';
import { getPhotoFileName } from '../conciliation/photos';
import { formatDate } from '../format/formatDates';
import type { Attachment, Enclosures } from './LetterContent';
import type { LetterContext } from './letterContext';

function getTitle(enclosure: Enclosure, { wording, language }: LetterContext): string {
  if (enclosure.kind === 'photos') return wording.conciliation.photoTitles[enclosure.group];
  const letterDate = formatDate(enclosure.letterDate, language);
  return wording.conciliation.letterTitle[enclosure.letterKind](letterDate);
}

function buildAttachments(enclosure: Enclosure, caption: string): Attachment[] {
  if (enclosure.kind === 'letter')
    return [{ kind: 'letter', caption, fileName: enclosure.fileName }];
  const { photos } = enclosure;
  return photos.map((photo, index) => ({
    kind: 'photo',
    caption: photos.length > 1 ? `${caption} (${index + 1}/${photos.length})` : caption,
    fileName: getPhotoFileName(photo.id, 'page'),
    rotationDegrees: photo.rotationDegrees,
  }));
}

/** Numbers the enclosures, and captions each attached page with its number. */
export function buildEnclosures(filing: Filing, context: LetterContext): Enclosures {
  const text = context.wording.conciliation;
  return {
    heading: text.enclosuresHeading,
    titles: filing.enclosures.map((enclosure) => getTitle(enclosure, context)),
    attachments: filing.enclosures.flatMap((enclosure, index) =>
      buildAttachments(enclosure, text.caption(index + 1, getTitle(enclosure, context))),
    ),
    setCount: filing.setCount,
  };
}
