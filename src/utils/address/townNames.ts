import { normalizeText } from '../input/normalizeText';

const CANTON_CODES =
  'ag ai ar be bl bs fr ge gl gr ju lu ne nw ow sg sh so sz tg ti ur vd vs zg zh'.split(' ');

/** Normalised words that stand for another: abbreviations, and names in other languages. */
const WORD_SYNONYMS = new Map(
  Object.entries({
    st: ['sankt', 'saint', 'sainte', 'ste', 'san', 'sant', 's'],
    b: ['bei'],
    a: ['am', 'an'],
    d: ['der'],
    i: ['im', 'in'],
    basel: ['bale', 'basle', 'basilea'],
    bern: ['berne', 'berna'],
    chur: ['coire', 'coira'],
    fribourg: ['freiburg', 'friburgo'],
    gallen: ['gall', 'gallo'],
    geneve: ['genf', 'geneva', 'ginevra'],
    lausanne: ['losanna'],
    luzern: ['lucerne', 'lucerna'],
    neuchatel: ['neunburg'],
    schaffhausen: ['schaffhouse', 'sciaffusa'],
    sion: ['sitten'],
    solothurn: ['soleure', 'soletta'],
    thun: ['thoune'],
    zug: ['zoug', 'zugo'],
    zurich: ['zurigo', 'zuri'],
  }).flatMap(([word, synonyms]) => synonyms.map((synonym) => [synonym, word] as const)),
);

/** Splits into lower-case words without accents, post office numbers or a canton suffix. */
function splitTownName(name: string): string[] {
  const words = name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/([aou])e/g, '$1')
    .match(/[a-z]+/g);
  return (words ?? [])
    .filter((word, index) => index === 0 || !CANTON_CODES.includes(word))
    .map((word) => WORD_SYNONYMS.get(word) ?? word);
}

/** Only this comparison tells `Mur (Vully) VD` from `Mur (Vully) FR`, which share a postcode. */
export function isIdenticalTown(typedName: string, officialName: string): boolean {
  return normalizeText(typedName).toLowerCase() === officialName.toLowerCase();
}

/** True for the same name, however it is spaced: `StGallen` and `St. Gallen`. */
export function isSameTown(typedName: string, officialName: string): boolean {
  return splitTownName(typedName).join('') === splitTownName(officialName).join('');
}

/** True if one name shortens the other: `Bienne` and `Biel/Bienne`, `Zürich Oerlikon` and `Zürich`. */
export function isSimilarTown(typedName: string, officialName: string): boolean {
  const typedWords = splitTownName(typedName);
  if (typedWords.length === 0) return false;
  const officialWords = splitTownName(officialName);
  return (
    typedWords.every((word) => officialWords.includes(word)) ||
    officialWords.every((word) => typedWords.includes(word))
  );
}
