import { downloadClassifier } from '@/scripts/recognition/download';

downloadClassifier().then(
  (status) =>
    console.log(
      status === 'downloaded' ? 'Downloaded the classifier.' : 'The classifier is up to date.',
    ),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
