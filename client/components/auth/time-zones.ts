import { rawTimeZones } from '@vvo/tzdb';
import { zoneCity } from '@/i18n/zone-city';

/** Zones by city, name and country: the device's own first, then the rest of its country's. */
export function zoneOptions(deviceZone: string) {
  // Each entry stands for a group of zones whose clocks agree.
  const home =
    rawTimeZones.find(({ name }) => name === deviceZone) ??
    rawTimeZones.find(({ group }) => group.includes(deviceZone));
  const nearness = (entry: (typeof rawTimeZones)[number]) =>
    Number(entry === home) + Number(entry.countryCode === home?.countryCode);

  const options = [...rawTimeZones]
    .sort((a, b) => nearness(b) - nearness(a))
    .map((entry) => ({
      value: entry === home ? deviceZone : entry.name,
      label: `${zoneCity(entry.name)} · ${entry.alternativeName}`,
      hint: `${entry.countryName}: ${entry.mainCities.join(', ')}`,
    }));
  return home || !deviceZone
    ? options
    : [{ value: deviceZone, label: zoneCity(deviceZone) }, ...options];
}
