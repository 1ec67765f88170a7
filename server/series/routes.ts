import type { Routes } from '../http/router';
import { createSeries, previewSeries } from './create-series';
import { cancelFollowing, endSeries } from './end-series';
import { getSeries, listSeries } from './queries';
import { previewFollowing, updateFollowing } from './update-following';

export const seriesRoutes = {
  previewSeries,
  createSeries,
  listSeries,
  getSeries,
  endSeries,
  previewFollowing,
  updateFollowing,
  cancelFollowing,
} satisfies Routes;
