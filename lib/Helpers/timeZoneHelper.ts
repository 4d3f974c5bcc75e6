/** Time zone search. Hermes cannot list zones, so the list comes from `@vvo/tzdb`. */
import zoneGroups from '@vvo/tzdb/raw-time-zones.json';
import {IANAZone} from 'luxon';
import {getOffsetMinutes} from '../Domain/calendarDate';
import {formatZoneCity} from './dateTimeHelper';
import {foldText} from './textHelper';

export interface TimeZoneOption {
  timeZone: string;
  city: string;
  description: string;
}

type ZoneGroup = Pick<
  (typeof zoneGroups)[number],
  'name' | 'group' | 'countryName' | 'mainCities' | 'alternativeName'
> & {countryCode?: string; abbreviation?: string; dstAbbreviation?: string};

const MAX_RESULT_COUNT = 40;

const UTC_GROUP: ZoneGroup = {
  name: 'UTC',
  group: ['UTC', 'Etc/UTC', 'GMT'],
  countryName: 'Coordinated Universal Time',
  alternativeName: 'Greenwich Mean Time',
  mainCities: [],
};

/** Offered before the user types, and ranked first among equal matches. */
const MAJOR_ZONES = [
  'America/Los_Angeles',
  'America/Denver',
  'America/Chicago',
  'America/New_York',
  'America/Sao_Paulo',
  'Europe/London',
  'Europe/Paris',
  'Africa/Lagos',
  'Asia/Dubai',
  'Asia/Kolkata',
  'Asia/Shanghai',
  'Asia/Tokyo',
  'Australia/Sydney',
  'UTC',
];

/** Common names that the list lacks, by country code. */
const COUNTRY_ALIASES: Record<string, string> = {
  AE: 'UAE',
  CZ: 'Czech Republic',
  GB: 'UK, Great Britain, England, Scotland, Wales, Northern Ireland',
  NL: 'Holland',
  TR: 'Turkey, Türkiye',
  US: 'USA, United States of America',
};

/** Destinations that are not among a zone's four largest cities. */
const EXTRA_PLACES: Record<string, string> = {
  'America/Chicago': 'Austin, Nashville, New Orleans, Texas',
  'America/Los_Angeles': 'Las Vegas, Portland, Seattle, California',
  'America/New_York': 'Atlanta, Boston, Miami, Orlando, Washington, Florida',
  'Asia/Bangkok': 'Phuket',
  'Asia/Kolkata': 'New Delhi, Chennai, Goa',
  'Asia/Makassar': 'Bali',
  'Asia/Tokyo': 'Kyoto',
  'Europe/Athens': 'Crete, Santorini',
  'Europe/Berlin': 'Frankfurt',
  'Europe/London': 'Edinburgh',
  'Europe/Madrid': 'Ibiza, Mallorca',
  'Europe/Rome': 'Florence, Venice',
  'Pacific/Honolulu': 'Hawaii',
};

function listWords(text: string): string[] {
  return foldText(text)
    .replace(/\./g, '')
    .split(/[\s,/_'’()-]+/)
    .filter(Boolean);
}

/** Returns whether every query word begins a word of `text`. */
function matchesWords(text: string, queryWords: string[]): boolean {
  const words = listWords(text);
  return queryWords.every(queryWord =>
    words.some(word => word.startsWith(queryWord)),
  );
}

function listPlaces(zone: ZoneGroup): string[] {
  return [
    ...zone.mainCities,
    ...(EXTRA_PLACES[zone.name]?.split(', ') ?? []),
    ...zone.group.filter(name => name.includes('/')).map(formatZoneCity),
  ];
}

/** Returns 0 for no match. Whole words outrank prefixes; then come a zone's own city or country, its other places, and its other names. */
function scoreZone(zone: ZoneGroup, queryWords: string[]): number {
  const ownNames = `${formatZoneCity(zone.name)} ${zone.countryName}`;
  const allNames = [
    ownNames,
    zone.name,
    zone.alternativeName,
    zone.abbreviation,
    zone.dstAbbreviation,
    COUNTRY_ALIASES[zone.countryCode ?? ''],
    ...listPlaces(zone),
  ].join(' ');
  if (!matchesWords(allNames, queryWords)) {
    return 0;
  }
  const words = listWords(allNames);
  const isExact = queryWords.every(word => words.includes(word));
  const isExactPlace = listPlaces(zone).some(
    place => listWords(place).join() === queryWords.join(),
  );
  return (
    1 +
    (isExact ? 8 : 0) +
    (matchesWords(ownNames, queryWords) ? 4 : 0) +
    (isExactPlace ? 2 : 0) +
    (MAJOR_ZONES.includes(zone.name) ? 1 : 0)
  );
}

/** A match on another city reads `Milan` above `Italy · Rome time`. */
function describeZone(zone: ZoneGroup, queryWords: string[]) {
  const zoneCity = formatZoneCity(zone.name);
  const matchedPlace = matchesWords(
    `${zoneCity} ${zone.countryName}`,
    queryWords,
  )
    ? undefined
    : listPlaces(zone).find(place => matchesWords(place, queryWords));
  return matchedPlace
    ? {
        city: matchedPlace,
        description: `${zone.countryName} · ${zoneCity} time`,
      }
    : {city: zoneCity, description: zone.countryName};
}

function listZoneGroups(): ZoneGroup[] {
  return [...zoneGroups, UTC_GROUP];
}

/** Returns `pinnedZones`, then the major zones. */
export function suggestTimeZones(pinnedZones: string[]): TimeZoneOption[] {
  return [...new Set([...pinnedZones, ...MAJOR_ZONES])].map(timeZone => ({
    timeZone,
    city: formatZoneCity(timeZone),
    description:
      listZoneGroups().find(({group}) => group.includes(timeZone))
        ?.countryName ?? '',
  }));
}

/** Finds zones by city, country, zone name or abbreviation, best match first. */
export function searchTimeZones(query: string): TimeZoneOption[] {
  const queryWords = listWords(query);
  return listZoneGroups()
    .map(zone => ({zone, score: scoreZone(zone, queryWords)}))
    .filter(({score}) => score > 0)
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_RESULT_COUNT)
    .flatMap(({zone}) => {
      // An older phone may know a renamed zone only by its former name.
      const timeZone = [zone.name, ...zone.group].find(name =>
        IANAZone.isValidZone(name),
      );
      return timeZone ? [{timeZone, ...describeZone(zone, queryWords)}] : [];
    });
}

/** `GMT`, `GMT−5`, `GMT+5:30` */
export function formatZoneOffset(timeZone: string, instantMs: number): string {
  const offset = Math.round(getOffsetMinutes(instantMs, timeZone));
  if (offset === 0) {
    return 'GMT';
  }
  const hours = Math.floor(Math.abs(offset) / 60);
  const minutes = Math.abs(offset) % 60;
  const minutesText = minutes ? `:${String(minutes).padStart(2, '0')}` : '';
  return `GMT${offset < 0 ? '−' : '+'}${hours}${minutesText}`;
}
