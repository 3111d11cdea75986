import {
  getScreenOffset,
  MAX_ZOOM,
  MIN_ZOOM,
  TOWN_ZOOM,
  ZOOM_STEP,
} from '../../src/components/map/camera';
import type { TownRank, TownRecord } from '../../src/components/map/mapFormat';
import type { SourceTown } from './loadTowns';

/** In dp, including the gap between two labels. */
const LABEL_HEIGHT = 25;
const LABEL_PADDING = 4;
const CHARACTER_WIDTH = 7.4;
const NEIGHBOR_MIN_ZOOM = 4;
const ZOOMS = Array.from(
  { length: (MAX_ZOOM - MIN_ZOOM) / ZOOM_STEP + 1 },
  (_, index) => MIN_ZOOM + index * ZOOM_STEP,
);

function getRank({ population, isDistrict }: SourceTown): TownRank {
  if (isDistrict || population < 20_000) return 'locality';
  return population < 200_000 ? 'town' : 'city';
}

/** Keeps villages from filling the empty areas of an overview. */
function isEligible(town: SourceTown, zoom: number): boolean {
  if (town.isDistrict) return zoom >= TOWN_ZOOM;
  if (town.countryCode !== 'RU') return zoom >= NEIGHBOR_MIN_ZOOM;
  return zoom >= { city: MIN_ZOOM, town: 3, locality: 4.5 }[getRank(town)];
}

function estimateLabelWidth({ russianName, englishName }: SourceTown): number {
  return Math.max(russianName.length, englishName.length) * CHARACTER_WIDTH + LABEL_PADDING;
}

/** A label appears half a step before `zoom`, because `snapZoom` rounds. */
function hasLabelOverlap(town: SourceTown, other: SourceTown, zoom: number): boolean {
  const offset = getScreenOffset({ x: town.x, y: town.y, zoom: zoom - ZOOM_STEP / 2 }, other);
  return (
    Math.abs(offset.y) < LABEL_HEIGHT &&
    Math.abs(offset.x) < (estimateLabelWidth(town) + estimateLabelWidth(other)) / 2
  );
}

/** Gives each town the zoom from which its label overlaps none of the `towns` before it. */
export function layOutLabels(towns: SourceTown[]): TownRecord[] {
  const labels: { town: SourceTown; minZoom: number }[] = [];
  for (const town of towns) {
    const neighbors = labels.filter((label) => hasLabelOverlap(town, label.town, label.minZoom));
    const minZoom = ZOOMS.find(
      (zoom) =>
        isEligible(town, zoom) &&
        !neighbors.some((label) =>
          hasLabelOverlap(town, label.town, Math.max(zoom, label.minZoom)),
        ),
    );
    if (minZoom !== undefined) labels.push({ town, minZoom });
  }
  return labels.map(({ town, minZoom }) => [
    town.russianName,
    town.englishName,
    Number(town.x.toFixed(7)),
    Number(town.y.toFixed(7)),
    minZoom,
    getRank(town),
  ]);
}
