import type { Region } from 'sharp';
import { createClippedBox, getBoxArea, getIntersectionOverUnion, type SubjectBox } from './boxGeometry';
import type { DetectorDescription } from './modelManifest';
import { MIN_DETECTOR_SCORE } from './speciesRecognizer';

export type DetectedSubject = {
  detectorClass: DetectorDescription['classes'][number];
  score: number;
  box: SubjectBox;
};

export const VALUES_PER_ROW = 6;

// Detectors return hundreds of rows for any image; below this score they are background, not people.
const MIN_PERSON_SCORE = 0.1;
const MAX_OVERLAP_IOU = 0.6;

type Corners = [left: number, top: number, right: number, bottom: number];

function getInputCorners(row: Float32Array, { outputLayout, inputSize }: DetectorDescription): Corners {
  if (outputLayout === 'pixelCorners') {
    const [left = 0, top = 0, right = 0, bottom = 0] = row;
    return [left, top, right, bottom];
  }
  const [centerX = 0, centerY = 0, width = 0, height = 0] = row.map((value) => value * inputSize);
  return [centerX - width / 2, centerY - height / 2, centerX + width / 2, centerY + height / 2];
}

function getImageBox([left, top, right, bottom]: Corners, imageRegion: Region): SubjectBox {
  const getX = (inputX: number): number => (inputX - imageRegion.left) / imageRegion.width;
  const getY = (inputY: number): number => (inputY - imageRegion.top) / imageRegion.height;
  return createClippedBox(getX(left), getY(top), getX(right), getY(bottom));
}

/** Of boxes of one class that show the same subject, keeps the one with the highest score. */
function suppressOverlaps(subjects: DetectedSubject[]): DetectedSubject[] {
  const keptSubjects: DetectedSubject[] = [];
  for (const subject of subjects.toSorted((first, second) => second.score - first.score)) {
    const isDuplicate = keptSubjects.some(
      ({ detectorClass, box }) =>
        detectorClass === subject.detectorClass &&
        getIntersectionOverUnion(box, subject.box) > MAX_OVERLAP_IOU,
    );
    if (!isDuplicate) {
      keptSubjects.push(subject);
    }
  }
  return keptSubjects;
}

/** `imageRegion` is the part of the model's input that the image covers, in pixels. */
export function parseDetectorOutput(
  values: Float32Array,
  description: DetectorDescription,
  imageRegion: Region,
): DetectedSubject[] {
  const subjects: DetectedSubject[] = [];
  for (let offset = 0; offset < values.length; offset += VALUES_PER_ROW) {
    const row = values.subarray(offset, offset + VALUES_PER_ROW);
    const [, , , , score = 0, classIndex = 0] = row;
    const detectorClass = description.classes[classIndex];
    if (detectorClass && score >= (detectorClass === 'person' ? MIN_PERSON_SCORE : MIN_DETECTOR_SCORE)) {
      subjects.push({
        detectorClass,
        score,
        box: getImageBox(getInputCorners(row, description), imageRegion),
      });
    }
  }
  return suppressOverlaps(subjects.filter(({ box }) => getBoxArea(box) > 0));
}
