import type { LegalDocument } from '@/app/routes';
import type { PictureName } from '@/components/ui/picture';
import { CREDITS, type Credit } from '@/constants/credits';
import type en from '@/constants/i18n/en.json';

type SectionName<Document extends LegalDocument> = Exclude<
  keyof (typeof en)['legal'][Document],
  'title' | 'summary'
> &
  string;

type Section<Document extends LegalDocument> = {
  textKey: `${Document}.${SectionName<Document>}`;
  picture: PictureName;
  credits?: Credit[];
};

/** The sections of each bundled document, in reading order. */
export const LEGAL_SECTIONS: { [Document in LegalDocument]: Section<Document>[] } = {
  privacy: [
    { textKey: 'privacy.camera', picture: 'ui/camera' },
    { textKey: 'privacy.microphone', picture: 'ui/microphone' },
    { textKey: 'privacy.storedData', picture: 'ui/lock' },
    { textKey: 'privacy.sharing', picture: 'ui/shield' },
    { textKey: 'privacy.deletion', picture: 'ui/grownUp' },
  ],
  terms: [
    { textKey: 'terms.supervision', picture: 'ui/footprints' },
    { textKey: 'terms.noTreatment', picture: 'ui/lightBulb' },
    { textKey: 'terms.subscription', picture: 'ui/star' },
    { textKey: 'terms.cancellation', picture: 'ui/raisedHand' },
    { textKey: 'terms.offline', picture: 'ui/globe' },
    { textKey: 'terms.license', picture: 'ui/shield' },
  ],
  credits: [
    { textKey: 'credits.models', picture: 'ui/camera', credits: CREDITS.models },
    { textKey: 'credits.words', picture: 'ui/speechBalloon', credits: CREDITS.words },
    { textKey: 'credits.voices', picture: 'ui/microphone', credits: CREDITS.voices },
    { textKey: 'credits.pictures', picture: 'mode/colors', credits: CREDITS.pictures },
    { textKey: 'credits.fonts', picture: 'mode/letters', credits: CREDITS.fonts },
  ],
};
