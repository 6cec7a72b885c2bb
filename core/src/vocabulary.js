export const CATEGORIES = ["lost", "found", "adoption"];
export const SPECIES = ["dog", "cat", "other"];
export const SEXES = ["male", "female", "unknown"];
export const SIZES = ["small", "medium", "large"];
export const STATUSES = ["open", "found", "resolved"];
export const REPORT_REASONS = ["scam", "suspicious", "inappropriate", "other"];
export const LANGUAGES = ["pt", "en"];

// The API sends these two in English, and the app shows them translated.
export const UNKNOWN_AREA = "Unknown area";
export const DELETED_USER = "Deleted user";
