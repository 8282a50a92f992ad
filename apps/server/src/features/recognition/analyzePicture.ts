import type { Dependencies } from '../../dependencies';
import type { JobAttempt } from '../../jobs/job';
import { findPicture } from '../pictures';
import { FAILED_ANALYSIS, finishAnalysis } from './finishAnalysis';
import { labelSubjects } from './labelSubjects';

export async function analyzePicture(
  {
    database,
    fileStore,
    speciesRecognizer,
    logger,
  }: Dependencies<'database' | 'fileStore' | 'speciesRecognizer' | 'logger'>,
  pictureId: string,
  { isLastAttempt }: JobAttempt,
): Promise<void> {
  const picture = await findPicture(database, pictureId);
  if (!picture || picture.analysisState === 'done') {
    return;
  }
  try {
    const bytes = await fileStore.readFile(picture.originalKey);
    const subjects = await speciesRecognizer.recognizeSpecies({ bytes, fileName: picture.fileName });
    await finishAnalysis(database, pictureId, { analysisState: 'done', ...labelSubjects(subjects) });
  } catch (error) {
    if (!isLastAttempt) {
      throw error;
    }
    logger.error({ err: error, pictureId }, 'analysis failed on its last attempt');
    await finishAnalysis(database, pictureId, FAILED_ANALYSIS);
  }
}
