import {z} from 'zod';
import roles from '../../json/roles.json' with {type: 'json'};
import {MOST_LABEL_LENGTH, MOST_OPTIONS, MOST_ROWS, SECTIONS, SHIFT_TYPES} from '../templateLimits.js';

const MOST_TILES = 50;
const MOST_HINT_LENGTH = 120;
const MOST_ALTERNATES = 3;

const RHYTHMS = [
  'sinus',
  'sinus-brady',
  'sinus-tachy',
  'afib',
  'aflutter',
  'svt',
  'junctional',
  'pvc',
  'paced',
  'avb1',
  'avb2',
  'avb3',
  'vt',
  'vf',
  'asystole',
];

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);

export const profileSchema = z.strictObject({
  id: z.literal('profile'),
  role: z.enum(roles.map((role) => role.id)).optional(),
  weightUnit: z.enum(['kg', 'lb']).optional(),
  labUnits: z.enum(['conventional', 'si']).optional(),
});

export const tilesSchema = z.strictObject({
  id: z.literal('tiles'),
  tiles: z.array(z.strictObject({tileId: idSchema, visible: z.boolean(), order: z.int().min(0)})).max(MOST_TILES),
});

const label = z.string().min(1).max(MOST_LABEL_LENGTH);

const templateRow = z.strictObject({
  key: idSchema,
  label,
  kind: z.enum(['text', 'pick', 'lab', 'weight', 'drip']),
  section: z.enum(SECTIONS),
  hint: z.string().max(MOST_HINT_LENGTH).optional(),
  pickList: idSchema.optional(),
  options: z.array(label).max(MOST_OPTIONS).optional(),
  multiple: z.boolean().optional(),
});

export const templateSchema = z.strictObject({
  id: idSchema,
  name: label,
  shiftType: z.enum(SHIFT_TYPES),
  builtIn: z.literal(false),
  rows: z.array(templateRow).max(MOST_ROWS),
});

const rhythmGuess = z.strictObject({label: z.enum(RHYTHMS), confidence: z.number().min(0).max(1)});
const measurement = z.number().min(0).nullable();

export const rhythmResultSchema = rhythmGuess.extend({
  id: idSchema,
  capturedAt: z.int().min(0),
  alternates: z.array(rhythmGuess).max(MOST_ALTERNATES),
  rateBpm: measurement,
  prMs: measurement,
  qrsMs: measurement,
  qtMs: measurement,
  qtcMs: measurement,
  rateEntered: z.boolean(),
  onDevice: z.boolean(),
});
