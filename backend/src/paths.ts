import { join } from 'node:path';

// The build copies these folders, so they lie in the same places under src/ and under dist/.
export const MIGRATIONS_FOLDER = join(__dirname, 'db/migrations');
export const TEMPLATES_FOLDER = join(__dirname, 'pages/templates');
export const STATIC_FOLDER = join(__dirname, 'pages/static');
