// Text is compared as the keystrokes that type it. While "행복" is being composed the field holds
// "행ㅂ" and then "행보", and each is a prefix of the final keystrokes, so results never flash empty.
import memoize from 'lodash-es/memoize';

const FIRST_SYLLABLE_CODE = 0xac00;
const INITIALS = [...'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ'];
const VOWELS =
  'ㅏ ㅐ ㅑ ㅒ ㅓ ㅔ ㅕ ㅖ ㅗ ㅗㅏ ㅗㅐ ㅗㅣ ㅛ ㅜ ㅜㅓ ㅜㅔ ㅜㅣ ㅠ ㅡ ㅡㅣ ㅣ'.split(
    ' ',
  );
const FINALS =
  ' ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ'.split(
    ' ',
  );

// The 천지인 keyboard shows these dots while it composes a vowel.
const COMPOSITION_DOTS = /[ㆍᆞᆢ·‥]/g;

function decomposeSyllable(syllable: string): string {
  const syllableIndex = syllable.charCodeAt(0) - FIRST_SYLLABLE_CODE;
  const finalIndex = syllableIndex % FINALS.length;
  const vowelIndex = Math.floor(syllableIndex / FINALS.length) % VOWELS.length;
  const initialIndex = Math.floor(
    syllableIndex / (FINALS.length * VOWELS.length),
  );
  return INITIALS[initialIndex] + VOWELS[vowelIndex] + FINALS[finalIndex];
}

function normalizeText(text: string): string {
  return (
    text
      .replace(COMPOSITION_DOTS, '')
      // Standalone letters are excluded, because NFKC would change them to conjoining letters.
      .replace(/[^ㄱ-ㅣ]+/g, segment => segment.normalize('NFKC'))
      .replace(/\s/g, '')
      .toLowerCase()
  );
}

function toKeystrokes(text: string): string {
  return normalizeText(text).replace(/[가-힣]/g, decomposeSyllable);
}

// Each search reads the same titles again.
const toCachedKeystrokes = memoize(toKeystrokes);

/** Returns a substring test that ignores spacing, case and Unicode normalization. */
export function createTextMatcher(
  searchText: string,
): (text: string) => boolean {
  const searchKeystrokes = toKeystrokes(searchText);
  return text =>
    searchKeystrokes === '' ||
    toCachedKeystrokes(text).includes(searchKeystrokes);
}
