type HeatmapLevel = { label: string; minMinutes: number; opacity: number };

const EMPTY_LEVEL: HeatmapLevel = { label: 'None', minMinutes: 0, opacity: 0.08 };

export const HEATMAP_LEVELS: readonly HeatmapLevel[] = [
  EMPTY_LEVEL,
  { label: 'Under 1 h', minMinutes: 1, opacity: 0.3 },
  { label: '1–2 h', minMinutes: 60, opacity: 0.6 },
  { label: '2 h+', minMinutes: 120, opacity: 1 },
];

export function getHeatmapLevel(minutes: number): HeatmapLevel {
  return HEATMAP_LEVELS.filter((level) => minutes >= level.minMinutes).at(-1) ?? EMPTY_LEVEL;
}
