import fs from 'node:fs';
import path from 'node:path';

const FOLDER = path.join(__dirname, '../fixtures');

export const releasedVersions = () => fs.readdirSync(FOLDER).filter((name) => /^v\d+$/.test(name));

export const readFixture = (name) => fs.readFileSync(path.join(FOLDER, name));
