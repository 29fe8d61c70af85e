import { copyLiteRtFiles } from '@/scripts/copy-litert-files';
import { downloadClassifier } from '@/scripts/recognition/download';

void copyLiteRtFiles();
downloadClassifier().catch((error: Error) => {
  console.warn(`Starting without a verified classifier. ${error.message}`);
});
