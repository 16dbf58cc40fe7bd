export const QUIZ_LENGTH = 5;
export const DAILY_LIMIT = 30;
export const REPORT_REASONS = ['wrong', 'unsafe', 'offensive'];
