import { url } from '../../server.json';

export const serverUrl: string = url.replace(/\/+$/, '');
