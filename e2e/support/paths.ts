import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const PREVIEW_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/dist');
export const SERVER_BINARY = path.join(PROJECT_DIRECTORY, 'server/bin/dev');
export const SCREENSHOT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
