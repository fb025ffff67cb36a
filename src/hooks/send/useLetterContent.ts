import { useMemo } from 'react';
import { useFormat } from '../../locales/useFormat';
import { buildCaseLetter } from '../../utils/letters/buildCaseLetter';
import type { LetterContent } from '../../utils/letters/LetterContent';

type LetterSource = Omit<Parameters<typeof buildCaseLetter>[0], 'language'>;

/** Returns the letter as mailed and, for a tenant who reads another language, its translation. */
export function useLetterContent({ rentCase, kind, letterDate, isRegistered }: LetterSource): {
  content: LetterContent;
  translation: LetterContent | null;
} {
  const { language } = useFormat();
  return useMemo(() => {
    const source = { rentCase, kind, letterDate, isRegistered };
    const content = buildCaseLetter(source);
    const isTranslated = content.language !== language;
    return { content, translation: isTranslated ? buildCaseLetter({ ...source, language }) : null };
  }, [isRegistered, kind, language, letterDate, rentCase]);
}
