import {z} from 'zod';

// Every value comes from one of these lists, so an event has no room for anything that a nurse typed.
export const EVENTS = ['appOpened', 'screenViewed', 'crashed'];
export const TIERS = ['free', 'trial', 'pro'];
export const ERROR_CODES = ['Error', 'RangeError', 'ReferenceError', 'SyntaxError', 'TypeError', 'other'];
export const SCREENS = [
  'About',
  'Alarms',
  'BrainSheets',
  'Calculators',
  'CarePlan',
  'CarePlans',
  'Certification',
  'CodeCard',
  'CodeCards',
  'CodeLog',
  'Compatibility',
  'Course',
  'Credentials',
  'DoseForm',
  'Doses',
  'EditHome',
  'GivenEarlier',
  'Home',
  'LabAnalyte',
  'LabPanel',
  'Labs',
  'License',
  'MedTimer',
  'NewSheet',
  'Note',
  'NoteTemplates',
  'Notes',
  'NursingProblems',
  'Onboarding',
  'OnboardingNotice',
  'Passkeys',
  'PatientDetails',
  'Paywall',
  'Privacy',
  'Renewal',
  'Role',
  'RowSetup',
  'RowValue',
  'SaveTemplate',
  'Settings',
  'Sheet',
  'SheetDrip',
  'SheetDrips',
  'SheetLabs',
  'SheetWeight',
  'SignIn',
  'Templates',
  'Terms',
];

export const MAX_EVENTS = 50;

export const telemetryEventSchema = z.strictObject({
  event: z.enum(EVENTS),
  tier: z.enum(TIERS),
  screen: z.enum(SCREENS).optional(),
  errorCode: z.enum(ERROR_CODES).optional(),
});

export const telemetrySchema = z.strictObject({events: z.array(telemetryEventSchema).min(1).max(MAX_EVENTS)});
