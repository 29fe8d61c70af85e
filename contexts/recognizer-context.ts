import { createRequiredContext } from '@/contexts/create-required-context';
import type { Recognizer } from '@/recognition/types';

export const [RecognizerContext, useRecognizer] =
  createRequiredContext<Recognizer>('RecognizerContext');
