/** The emulator runs any query; production refuses one that no index serves. */
import {readdirSync} from 'node:fs';
import {isDeepStrictEqual} from 'node:util';
import {resolveFromRoot} from '../../dev/paths';
import {fieldOverrides, indexes} from '../../firestore.indexes.json';
import {EXPORT_SOURCES} from '../../functions/src/devices/exportDeviceData';
import {
  COMPUTED,
  readQueryShapes,
  type OrderedField,
  type QueryShape,
} from '../support/queryShapes';
import {COLLECTION_NAMES} from './rulesEnvironment';

const toAscending = (fieldPath: string) => ({fieldPath, order: 'ASCENDING'});

/** Expands the queries that compute a collection or field into every shape that they take. */
const EXPANSIONS: Record<string, (shape: QueryShape) => QueryShape[]> = {
  'lib/Apis/activityApi.ts': shape =>
    [[], ['action'], ['deviceId']].map(filterFields => ({
      ...shape,
      equalityFields: shape.equalityFields.flatMap(field =>
        field === COMPUTED ? filterFields : field,
      ),
    })),
  'functions/src/purchases/purchaseLedger.ts': shape => [
    {...shape, collection: 'purchases'},
  ],
  'functions/src/devices/exportDeviceData.ts': shape =>
    EXPORT_SOURCES.map(([collection, field]) => ({
      ...shape,
      collection,
      equalityFields: [field],
    })),
};

function hasComputedPart(shape: QueryShape): boolean {
  return JSON.stringify(shape).includes(COMPUTED);
}

function listShapes(directory: string): QueryShape[] {
  return readdirSync(resolveFromRoot(directory), {recursive: true})
    .map(name => `${directory}/${name}`)
    .filter(path => path.endsWith('.ts'))
    .flatMap(path =>
      readQueryShapes(resolveFromRoot(path)).flatMap(shape =>
        hasComputedPart(shape) ? (EXPANSIONS[path]?.(shape) ?? shape) : shape,
      ),
    );
}

function hasSingleFieldIndex(
  collection: string,
  {fieldPath, order}: OrderedField,
): boolean {
  const findOverride = (path: string) =>
    fieldOverrides.find(
      override =>
        override.collectionGroup === collection && override.fieldPath === path,
    );
  const override = findOverride(fieldPath) ?? findOverride('*');
  return !override || override.indexes.some(index => index.order === order);
}

function matchesCompositeIndex(
  shape: QueryShape,
  {collectionGroup, fields}: (typeof indexes)[number],
): boolean {
  const prefix = fields.slice(0, shape.equalityFields.length);
  return (
    collectionGroup === shape.collection &&
    isDeepStrictEqual(
      new Set(prefix.map(field => field.fieldPath)),
      new Set(shape.equalityFields),
    ) &&
    isDeepStrictEqual(fields.slice(prefix.length), shape.orderedFields)
  );
}

/** Firestore merges single-field indexes for equality filters, but not together with an order. */
function isServed(shape: QueryShape): boolean {
  const {collection, equalityFields, orderedFields} = shape;
  const fields = [...equalityFields.map(toAscending), ...orderedFields];
  return orderedFields.length === 0 || fields.length === 1
    ? fields.every(field => hasSingleFieldIndex(collection, field))
    : indexes.some(index => matchesCompositeIndex(shape, index));
}

const shapes = [...listShapes('lib'), ...listShapes('functions/src')];

test('the collection and the fields of every query are known', () => {
  expect(
    shapes.filter(
      shape =>
        hasComputedPart(shape) || !COLLECTION_NAMES.includes(shape.collection),
    ),
  ).toEqual([]);
});

test('an index serves every query of the app and the functions', () => {
  expect(shapes.filter(shape => !isServed(shape))).toEqual([]);
});

test('a query uses every composite index', () => {
  expect(
    indexes.filter(
      index => !shapes.some(shape => matchesCompositeIndex(shape, index)),
    ),
  ).toEqual([]);
});

test.each<QueryShape>([
  {
    collection: 'groups',
    equalityFields: ['ownerDeviceId'],
    orderedFields: [toAscending('sort')],
  },
  {collection: 'counters', equalityFields: ['name'], orderedFields: []},
])('a query without an index is detected: %j', shape => {
  expect(isServed(shape)).toBe(false);
});
