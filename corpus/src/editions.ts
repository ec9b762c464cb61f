export interface Edition {
  id: string;
  language: string;
  translator: string;
  kind: 'translation' | 'tafsir';
  isDisplayed: boolean;
  terms: string;
  /** Relative to build/. */
  path: string;
}

const TERMS =
  'From tanzil.net, for non-commercial use. Other use needs the permission of the translator or publisher.';

const DISPLAYED_TRANSLATORS = {
  'en/sahih': 'Saheeh International',
  'ar/muyassar': 'مجمع الملك فهد لطباعة المصحف الشريف',
  'tr/vakfi': 'Diyanet Vakfı',
  'fr/hamidullah': 'Muhammad Hamidullah',
  'ur/jalandhry': 'فتح محمد جالندھری',
  'bn/bengali': 'মুহিউদ্দীন খান',
  'id/indonesian': 'Kementerian Agama Republik Indonesia',
  'ms/basmeih': 'Abdullah Muhammad Basmeih',
  'ha/gumi': 'Abubakar Mahmud Gumi',
};

/** Omitted for shifted verses: bn/hoque (in surah 4) and en/sarwar (in surah 26). */
const REFERENCE_TRANSLATORS = {
  'en/ahmedali': 'Ahmed Ali',
  'en/ahmedraza': 'Ahmed Raza Khan',
  'en/arberry': 'A. J. Arberry',
  'en/daryabadi': 'Abdul Majid Daryabadi',
  'en/hilali': 'Muhammad Taqi-ud-Din al-Hilali and Muhammad Muhsin Khan',
  'en/itani': 'Talal Itani',
  'en/maududi': 'Abul Ala Maududi',
  'en/mubarakpuri': 'Safi-ur-Rahman al-Mubarakpuri',
  'en/pickthall': 'Marmaduke Pickthall',
  'en/qarai': 'Ali Quli Qarai',
  'en/qaribullah': 'Hasan al-Fatih Qaribullah and Ahmad Darwish',
  'en/shakir': 'Mohammad Habib Shakir',
  'en/wahiduddin': 'Wahiduddin Khan',
  'en/yusufali': 'Abdullah Yusuf Ali',
  'ar/jalalayn': 'جلال الدين المحلي وجلال الدين السيوطي',
  'tr/ates': 'Süleyman Ateş',
  'tr/bulac': 'Ali Bulaç',
  'tr/diyanet': 'Diyanet İşleri',
  'tr/golpinarli': 'Abdülbaki Gölpınarlı',
  'tr/ozturk': 'Yaşar Nuri Öztürk',
  'tr/yazir': 'Elmalılı Hamdi Yazır',
  'tr/yildirim': 'Suat Yıldırım',
  'tr/yuksel': 'Edip Yüksel',
  'ur/ahmedali': 'احمد علی',
  'ur/jawadi': 'ذیشان حیدر جوادی',
  'ur/junagarhi': 'محمد جوناگڑھی',
  'ur/kanzuliman': 'احمد رضا خان',
  'ur/maududi': 'ابوالاعلیٰ مودودی',
  'ur/najafi': 'محمد حسین نجفی',
  'ur/qadri': 'طاہر القادری',
  'id/jalalayn': 'Jalaluddin al-Mahalli dan Jalaluddin as-Suyuthi',
  'id/muntakhab': 'Muhammad Quraish Shihab',
};

const TAFSIR_IDS = new Set(['ar/muyassar', 'ar/jalalayn', 'id/jalalayn', 'id/muntakhab']);

function buildEditions(translators: Record<string, string>, isDisplayed: boolean): Edition[] {
  return Object.entries(translators).map(([id, translator]) => {
    const language = id.slice(0, id.indexOf('/'));
    return {
      id,
      language,
      translator,
      kind: TAFSIR_IDS.has(id) ? 'tafsir' : 'translation',
      isDisplayed,
      terms: TERMS,
      path: isDisplayed ? `editions/${language}.json` : `reference/${id.replace('/', '.')}.json`,
    };
  });
}

export const DISPLAYED_EDITIONS = buildEditions(DISPLAYED_TRANSLATORS, true);
export const EDITIONS = [...DISPLAYED_EDITIONS, ...buildEditions(REFERENCE_TRANSLATORS, false)];
