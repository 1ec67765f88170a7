/** "New York" for America/New_York. */
export const zoneCity = (zone: string) => zone.replace(/.*\//, '').replace(/_/g, ' ');
