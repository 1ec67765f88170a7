import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  HOUR_HEIGHTS,
  preferencesChanged,
  type SchedulePreferences,
} from '@/store/schedule-preferences';

export function usePreferences() {
  const dispatch = useAppDispatch();
  const preferences = useAppSelector((state) => state.schedulePreferences);
  const change = (changes: Partial<SchedulePreferences>) =>
    void dispatch(preferencesChanged(changes));

  /** Nothing at the end of the range. */
  function zoomBy(step: number) {
    const hourHeight = HOUR_HEIGHTS[HOUR_HEIGHTS.indexOf(preferences.hourHeight) + step];
    return hourHeight && (() => change({ hourHeight }));
  }

  return { ...preferences, change, zoomIn: zoomBy(1), zoomOut: zoomBy(-1) };
}
