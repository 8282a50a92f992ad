import type { StatusValues } from '@trail-camera/contract/cameras';
import type { MessageProblem } from '@trail-camera/contract/messageLog';
import type { Database } from '../../database/connection';
import type { MessageSummary } from '../../database/tables/inboundMail';
import type { Dependencies } from '../../dependencies';
import { getJobKey } from '../../jobs/exhaustedJobs';
import { enqueueJob } from '../../jobs/job';
import { recordCameraReport } from '../cameras';
import { downloadLinkedPictures } from './downloadLinkedPictures';
import { getRawMessageKey } from './fileKeys';
import { processSlowMessageJob } from './jobs';
import { parseMessage } from './parser/parseMessage';
import { countBacklog, findQueuedMessage, type QueuedMessage, updateMessage } from './queries';
import { storePictures, storeVideos } from './storeMedia';

type ProcessDependencies = Dependencies<'database' | 'fileStore' | 'clock' | 'linkDownloader'>;

const LINK_RETRY_PERIOD_MS = 30 * 60_000;
const MAX_LOGGED_PROBLEM_COUNT = 10;

function listDistinctProblems(problems: MessageProblem[]): MessageProblem[] {
  const problemByKey = new Map(problems.map((problem) => [`${problem.code} ${problem.detail}`, problem]));
  return [...problemByKey.values()].slice(0, MAX_LOGGED_PROBLEM_COUNT);
}

function finishMessage(
  database: Database,
  message: QueuedMessage,
  summary: MessageSummary,
  values: StatusValues,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const isFirstRun = await updateMessage(transaction, message, { state: 'processed', summary });
    if (isFirstRun && summary.isCameraReport) {
      await recordCameraReport(transaction, {
        cameraId: message.cameraId,
        reportedAt: message.receivedAt,
        values,
      });
    }
  });
}

/** Turns a stored message into pictures, videos, a camera report and a log entry. Safe to run twice. */
export async function processMessage(
  dependencies: ProcessDependencies,
  messageId: string,
  { canDownload }: { canDownload: boolean },
): Promise<void> {
  const { database, fileStore, clock, linkDownloader } = dependencies;
  const message = await findQueuedMessage(database, messageId);
  if (!message) {
    return;
  }
  const parsed = await parseMessage(await fileStore.openReadStream(getRawMessageKey(message)), message);
  if (parsed.links.length > 0 && !canDownload) {
    const priority = await countBacklog(database, message.cameraId);
    await enqueueJob(
      database,
      processSlowMessageJob,
      { messageId },
      { priority, jobKey: getJobKey(processSlowMessageJob, messageId) },
    );
    return;
  }

  const linked = await downloadLinkedPictures(linkDownloader, parsed, message);
  const willRetry =
    linked.isIncomplete && clock.now().getTime() - message.receivedAt.getTime() < LINK_RETRY_PERIOD_MS;
  // A message has links only beside small images, and beside a linked picture those are logos.
  const pictures = linked.pictures.length > 0 || willRetry ? linked.pictures : parsed.pictures;
  const pictureIds = await storePictures(dependencies, message, pictures, parsed.messageId);
  if (willRetry) {
    throw new Error(`a picture host of message ${messageId} is unavailable`);
  }

  const summary: MessageSummary = {
    subject: parsed.words.subject,
    text: pictures.length === 0 && parsed.text ? parsed.text : null,
    isCameraReport: parsed.isCameraReport,
    hasStatusValues: Object.values(parsed.status).some((value) => value !== null),
    problems: listDistinctProblems([...parsed.problems, ...linked.problems]),
    videoFileNames: await storeVideos(dependencies, message, parsed.videos, pictureIds),
  };
  await finishMessage(database, message, summary, parsed.status);
}
