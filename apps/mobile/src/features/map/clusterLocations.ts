import type { Location } from '@trail-camera/contract/locations';
import { projectCoordinates, type Size } from './viewport';

/** The first location stands for the cluster on the map. */
export type Cluster = [Location, ...Location[]];

function getLatestTimeMs({ latestPicture }: Location): number {
  return latestPicture ? Date.parse(latestPicture.effectiveCapturedAt) : 0;
}

function sortByLatestPicture(locations: Location[]): Location[] {
  return [...locations].sort((first, second) => getLatestTimeMs(second) - getLatestTimeMs(first));
}

/** Merges locations whose pins would overlap at `zoom`. The one with the newest picture leads its cluster. */
export function clusterLocations(locations: Location[], zoom: number, pinSize: Size): Cluster[] {
  const clusters: Cluster[] = [];
  for (const location of sortByLatestPicture(locations)) {
    const point = projectCoordinates(location, zoom);
    const overlappingCluster = clusters.find(([leader]) => {
      const { x, y } = projectCoordinates(leader, zoom);
      return Math.abs(x - point.x) < pinSize.width && Math.abs(y - point.y) < pinSize.height;
    });
    if (overlappingCluster) {
      overlappingCluster.push(location);
    } else {
      clusters.push([location]);
    }
  }
  return clusters;
}
