import { transliterateArabic } from '.';

type Case = [rule: string, arabic: string, expected: string];

const CASES: Record<string, Case[]> = {
  letters: [
    ['writes the three long vowels', 'نُوحِيهَا', 'Nūḥīhā'],
    ['writes diphthongs', 'خَيْرُ يَوْمٍ', 'Khayru yawm'],
    ['reads alif maqsura as a long vowel', 'عَلَى مُوسَى', '‘Alā mūsā'],
    ['reads the dagger alif', 'هٰذَا', 'Hādhā'],
    ['reads madda', 'قُرْآنٌ', 'Qur’ān'],
    ['omits hamza only at the start of a word', 'أَسْأَلُ', 'As’al'],
    ['doubles a consonant with shadda', 'بَشِّرْ', 'Bashshir'],
    [
      'keeps a doubled ya or waw as a consonant',
      'عَلِيٌّ عَدُوُّهُمْ',
      '‘Aliyyun ‘aduwwuhum',
    ],
    ['reads tanwin', 'نُورًا وَهُدًى لَهُمْ', 'Nūran wahudan lahum'],
    ['reads a connected ta marbuta as t', 'رَحْمَةُ رَبِّي', 'Raḥmatu rabbī'],
    ['separates consonants that resemble a digraph', 'أَسْهَلُ', 'As-hal'],
    ['accepts shadda before its vowel', 'رَب\u0651\u064Eنَا', 'Rabbanā'],
    ['names the muqatta‘at', 'طه وَيس', 'Ṭā hā wa yā sīn'],
    ['does not take a vocalised word for muqatta‘at', 'الْمُرُّ', 'Al-murr'],
    ['returns an empty string for empty input', '', ''],
  ],
  article: [
    ['keeps lam before a moon letter', 'الْقَمَرُ', 'Al-qamar'],
    ['assimilates lam to a sun letter', 'الشَّمْسُ', 'Ash-shams'],
    ['joins a particle', 'وَبِالْحَقِّ', 'Wabil-ḥaqq'],
    [
      'is found without its alif after li-',
      'لِلنَّاسِ وَلِلْمُؤْمِنِينَ',
      'Lin-nāsi walil-mu’minīn',
    ],
    ['precedes hamzat al-wasl', 'بِالِاسْتِغْفَارِ', 'Bil-istighfār'],
    ['is not separated in a relative pronoun', 'الَّذِي', 'Alladhī'],
    ['is not found in a form VIII verb', 'الْتَجَأَ', 'Iltaja’'],
    ['is not found in the imperative il‘an', 'وَالْعَنْهُمْ', 'Wal‘anhum'],
    ['is not found in a long vowel before lam', 'وَالِدَيَّ', 'Wālidayy'],
  ],
  'hamzat al-wasl': [
    ['has its written vowel at the start', 'اُنْصُرْنَا', 'Unṣurnā'],
    ['takes an unwritten vowel from the verb', 'ادْخُلْ، اغْفِرْ', 'Udkhul, ighfir'],
    ['is silent after a word', 'رَبِّ اغْفِرْ', 'Rabbi ghfir'],
    ['is silent after a particle', 'وَارْحَمْ', 'Warḥam'],
    ['is silent before a doubled consonant', 'وَاتَّبَعُوا', 'Wattaba‘ū'],
    ['is not confused with a long vowel before shadda', 'تَامَّةٌ', 'Tāmmah'],
    ['shortens the preceding long vowel', 'فِي الدُّنْيَا', 'Fi d-dunyā'],
    ['adds a linking vowel to tanwin', 'مُحَمَّدٍ الْمُصْطَفَى', 'Muḥammadini l-muṣṭafā'],
  ],
  'silent letters': [
    ['alif after the plural waw', 'آمَنُوا وَآتَوْا', 'Āmanū wa’ātaw'],
    ['waw of ulā’ika and ulī', 'أُولٰئِكَ وَأُولِي', 'Ulā’ika wa’ulī'],
    ['not the waw of ūlā', 'أُولَى', 'Ūlā'],
    ['alif of mi’a', 'مِائَةَ مَرَّةٍ', 'Mi’ata marrah'],
    ['waw of ‘Amr', 'عَمْرِو بْنِ عَمْرٍو', '‘Amri bni ‘amr'],
    ['alif of anā, except in pause', 'أَنَا مَنْ أَنَا', 'Ana man anā'],
  ],
  'divine name': [
    ['has a long vowel', 'اللَّهُ أَكْبَرُ', 'Allāhu akbar'],
    ['joins the preceding word', 'لَا إِلٰهَ إِلَّا اللَّهُ', 'Lā ilāha illa llāh'],
    ['joins a particle', 'لِلَّهِ وَبِاللَّهِ', 'Lillāhi wabillāh'],
    ['is found in Allāhumma', 'اللَّهُمَّ صَلِّ', 'Allāhumma ṣall'],
    ['keeps its hamza in the vocative', 'يَا اللَّهُ', 'Yā Allāh'],
    ['is not found in similar words', 'كُلَّهُ اللَّهَبُ', 'Kullahu l-lahab'],
  ],
  pause: [
    ['drops a short vowel', 'نَسْتَعِينُ', 'Nasta‘īn'],
    ['drops tanwin', 'أَحَدٌ', 'Aḥad'],
    ['lengthens tanwin with fatha', 'كَثِيرًا', 'Kathīrā'],
    ['reads ta marbuta as h', 'حَسَنَةً', 'Ḥasanah'],
    ['turns a final waw or ya into a long vowel', 'إِلَّا هُوَ', 'Illā hū'],
    [
      'occurs at a question mark',
      'أَيْنَ الْحَسَنُ؟ أَيْنَ الْحُسَيْنُ؟',
      'Ayna l-ḥasan? Ayna l-ḥusayn?',
    ],
    ['does not occur at a comma', 'يَا نُورُ، يَا قُدُّوسُ', 'Yā nūru, yā quddūs'],
    [
      'occurs at a comma before hamzat al-wasl',
      'يَا رَبِّ، اِرْحَمْ',
      'Yā rabb, irḥam',
    ],
  ],
};

describe.each(Object.entries(CASES))('%s', (_group, cases) => {
  test.each(cases)('%s', (_rule, arabic, expected) => {
    expect(transliterateArabic(arabic)).toBe(expected);
  });
});
