/** Patterns and replacements use the notation of symbols.ts. */
type Rule = readonly [pattern: RegExp, replacement: string];

const PARTICLES = '(?:’a)?(?:[wf]a)?(?:[bl]i|[klt]a)?';
const SUN_LETTER = '[tṯdḏrzsšṣḍṭẓln]';

/** Matches `pattern` at the start of a word. Group 1 holds the attached particles. */
const createStemPattern = (pattern: string): RegExp =>
  new RegExp(`^(${PARTICLES})${pattern}`);

const DIVINE_NAME_RULES: Rule[] = [
  [createStemPattern('Aa?lllaA?h([aiu0]?|umma)$'), '$1WallaAh$2'],
  [/^((?:[wf]a)?li)llah([i0]?)$/, '$1llaAh$2'],
];

const ARTICLE_RULES: Rule[] = [
  // The article loses its alif in writing after li- and la-.
  [
    new RegExp(`^((?:’a)?(?:[wf]a)?l[ia])(?=l0|liA|l(${SUN_LETTER})\\2)`),
    '$1A',
  ],
  // The imperative il‘an is spelled like an article and a noun.
  [createStemPattern('A(?=l0‘an(?:0|i$))'), '$1Wi'],
  [createStemPattern(`Aa?l(${SUN_LETTER})\\2`), '$1Wa$2-$2'],
  [createStemPattern(`Aa?l0(?!${SUN_LETTER})’?`), '$1Wal-'],
  // The noun itself starts with hamzat al-wasl: al-istighfār.
  [createStemPattern('Aa?liA'), '$1Wal-i'],
  // Relative pronouns: alladhī, allatī.
  [createStemPattern('Aa?(?=lla[ḏt])'), '$1Wa'],
];

const HAMZAT_AL_WASL_RULES: Rule[] = [
  [/^A([aiu])/, 'W$1'],
  // A verb whose third letter has damma starts with "u". The nouns ibn and ism never do.
  [/^A(?!b0n|s0m)(?=.0.u)/, 'Wu'],
  [/^A/, 'Wi'],
  [createStemPattern('A(?=.0)'), '$1Wi'],
  // Form VIII verbs, such as ittaba‘a. The particles ka- and ta- are excluded because of kāffa and tāmma.
  [/^((?:[wf]a)?(?:[bl]i|la)?)A(?=([tṯdḏzṣṭ])\2)/, '$1Wi'],
  // After a particle, hamzat al-wasl is always silent.
  [/(.)W[aiu]/, '$1'],
];

const SILENT_LETTER_RULES: Rule[] = [
  [/aN[AY]$|a?[AY]aN$/, 'aN'],
  // The alif after the plural waw: āmanū.
  [/(uw|w0|wu)A$/, '$1'],
  // mi’a.
  [/iA/, 'i'],
  // ulā’ika, ulāt, ulī and ulū, but not ūlā.
  [createStemPattern('’uw(?=l(?:aA[’t]|iy$|uw$))'), '$1’u'],
  [createStemPattern('(‘am0r[aiu]?N?)w$'), '$1$2'],
  [createStemPattern('’anaA$'), '$1’anaP'],
];

const LONG_VOWEL_RULES: Rule[] = [
  [/i[yY](?![aiuy])/g, 'ī'],
  [/uw(?![aiuw])/g, 'ū'],
  [/a?[AY]/g, 'ā'],
  [/0/g, ''],
];

const RULES = [
  ...DIVINE_NAME_RULES,
  ...ARTICLE_RULES,
  ...HAMZAT_AL_WASL_RULES,
  ...SILENT_LETTER_RULES,
  ...LONG_VOWEL_RULES,
];

/** Resolves what does not depend on the adjacent words. The result can still contain W, T, N and P. */
export function applySpellingRules(symbols: string): string {
  return RULES.reduce(
    (word, [pattern, replacement]) => word.replace(pattern, replacement),
    symbols,
  );
}
