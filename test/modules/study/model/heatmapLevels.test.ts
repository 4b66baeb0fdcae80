import { getHeatmapLevel } from '@/modules/study/model/heatmapLevels';

describe('getHeatmapLevel', () => {
  test.each([
    [0, 'None'],
    [1, 'Under 1 h'],
    [59, 'Under 1 h'],
    [60, '1–2 h'],
    [119, '1–2 h'],
    [120, '2 h+'],
  ])('maps %i minutes to %j', (minutes, expectedLabel) => {
    expect(getHeatmapLevel(minutes).label).toBe(expectedLabel);
  });
});
