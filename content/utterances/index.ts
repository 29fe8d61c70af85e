import type { Language } from '@/content/enums';
import type { UtteranceFile } from '@/content/schemas';
import de from '@/content/utterances/de.json';
import en from '@/content/utterances/en.json';
import es from '@/content/utterances/es.json';
import fr from '@/content/utterances/fr.json';
import it from '@/content/utterances/it.json';
import ko from '@/content/utterances/ko.json';
import nl from '@/content/utterances/nl.json';
import pt from '@/content/utterances/pt.json';

export const UTTERANCE_FILES: Record<Language, UtteranceFile> = { en, es, fr, pt, it, de, nl, ko };
