import {z} from 'zod';
import {pointSchema} from '../claims/point';
import {pageRegionSchema} from '../reading/transcript';

const geoAxisSchema = z.enum(['lat', 'lng']);
/** On a grid, `lat` stands for the northing and `lng` for the easting. */
export type GeoAxis = z.infer<typeof geoAxisSchema>;

const directionSchema = z.enum(['N', 'S', 'E', 'W', 'O']);
/** `O` is east in Dutch, and west in French, Spanish and Portuguese. */
export type Direction = z.infer<typeof directionSchema>;

const unitSchema = z.enum(['degrees', 'metres']);
export type Unit = z.infer<typeof unitSchema>;

export const cornerRowSchema = z.object({
  /** Unique within the table, and stable across edits and reordering. */
  id: z.string(),
  label: z.string(),
  /** The row's two coordinate values as editable text, in printed order. */
  values: z.tuple([z.string(), z.string()]),
  /** The text as transcribed. Edits never overwrite it. Empty for a typed row. */
  rawText: z.string(),
  /** Set by the reader. Cleared when the user confirms the row. */
  isDoubtful: z.boolean().optional(),
  photoId: z.string().optional(),
  region: pageRegionSchema.optional(),
  /** Index into `PageFacts.layouts`. Absent for a typed row. */
  layoutIndex: z.int().optional(),
  /** Index into `PageFacts.parcels`. A row without one is in every parcel. */
  parcelIndex: z.int().optional(),
  /** The same corner as the row prints it a second time, usually in UTM. */
  checkValues: z.tuple([z.string(), z.string()]).optional(),
  /** Qualifies `isDoubtful`: the position is printed outside the table. */
  isStray: z.boolean().optional(),
  /** The notation of the saved point that the row was created from. */
  savedAs: pointSchema.pick({format: true, utmZone: true}).optional(),
});
export type CornerRow = z.infer<typeof cornerRowSchema>;

const layoutSchema = z.object({
  firstAxis: geoAxisSchema.optional(),
  /** True if `firstAxis` rests on X and Y alone, which some countries reverse. */
  isOrderAssumed: z.boolean().optional(),
  lat: directionSchema.optional(),
  lng: directionSchema.optional(),
  unit: unitSchema.optional(),
});
/** What the headings say about a row's two values. */
export type Layout = z.infer<typeof layoutSchema>;

const printedZoneSchema = z.object({
  number: z.int().min(1).max(60),
  /** A hemisphere or a latitude band: `S` can be either. */
  letter: z.string().optional(),
  /** Set where the paper spells the hemisphere out. */
  hemisphere: z.enum(['N', 'S']).optional(),
});
export type PrintedZone = z.infer<typeof printedZoneSchema>;

const statementsSchema = z.object({
  zones: z.array(printedZoneSchema),
  datumNames: z.array(z.string()),
  /** `roundingM2` is half a unit of the last printed digit. */
  areas: z.array(z.object({areaM2: z.number(), roundingM2: z.number()})),
});
/** The facts that can differ between the parcels of one paper. */
export type Statements = z.infer<typeof statementsSchema>;

const parcelSchema = statementsSchema.extend({
  name: z.string(),
  /** True once a row has repeated the first corner. */
  isClosed: z.boolean().optional(),
});
export type Parcel = z.infer<typeof parcelSchema>;

const pageFlagSchema = z.enum([
  'dutch',
  'romance',
  'offshore',
  'utm',
  'surinameTm',
  'otherGrid',
  'pointDms',
  'grads',
  'blurred',
  'doubtfulZone',
  'doubtfulDatum',
  'doubtfulHeading',
  'unknownHeading',
  'ambiguousDash',
  'joinedMinus',
  'savedPoints',
]);
export type PageFlag = z.infer<typeof pageFlagSchema>;

export const pageFactsSchema = statementsSchema.extend({
  layouts: z.array(layoutSchema),
  parcels: z.array(parcelSchema),
  /** The last headings read, which govern a later page that has none. */
  lastHeading: z.record(unitSchema, layoutSchema).optional(),
  /** ISO 3166-1 alpha-2 codes of the countries that the paper names. */
  countryCodes: z.array(z.string()),
  flags: z.array(pageFlagSchema),
  /** The number of corners that the paper states. */
  cornerCount: z.int().optional(),
  /** One more than the last parcel's rows, if the paper implies further corners. */
  minCornerCount: z.int().optional(),
  /** The hemispheres that a note gives, as in "all latitudes are south". */
  notedDirections: z.array(directionSchema).optional(),
});
export type PageFacts = z.infer<typeof pageFactsSchema>;

export const cornerTableSchema = z.object({
  rows: z.array(cornerRowSchema),
  facts: pageFactsSchema,
  /** The highest row id given to a transcribed row. */
  issuedIdCount: z.int().optional(),
});
export type CornerTable = z.infer<typeof cornerTableSchema>;

export const fixKindSchema = z.enum(['swap', 'hemisphere', 'datum']);
export type FixKind = z.infer<typeof fixKindSchema>;

export const userChoicesSchema = z.object({
  /** The `id` of a ZoneOption: '21N', '19S' (hemispheres) or 'suriname-tm'. */
  zoneId: z.string().optional(),
  parcelIndex: z.int().optional(),
  /** True if the user says that the parcels are one boundary. Excludes `parcelIndex`. */
  isOneBoundary: z.boolean().optional(),
  revertedFixes: z.array(fixKindSchema),
  isManuallySwapped: z.boolean(),
});
export type UserChoices = z.infer<typeof userChoicesSchema>;

export const EMPTY_TABLE: CornerTable = {
  rows: [],
  facts: {
    zones: [],
    datumNames: [],
    areas: [],
    layouts: [],
    parcels: [],
    countryCodes: [],
    flags: [],
  },
};

export const DEFAULT_CHOICES: UserChoices = {
  revertedFixes: [],
  isManuallySwapped: false,
};
