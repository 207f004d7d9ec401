import path from 'node:path';

export const SOUNDS_DIRECTORY = path.join(__dirname, '../../assets/sounds');
